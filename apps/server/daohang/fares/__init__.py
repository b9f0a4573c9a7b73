"""The fares domain."""
