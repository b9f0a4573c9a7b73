"""The bikes domain."""
