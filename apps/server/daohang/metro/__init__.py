"""The metro domain."""
