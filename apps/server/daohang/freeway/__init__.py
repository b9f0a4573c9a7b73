"""The freeway domain."""
