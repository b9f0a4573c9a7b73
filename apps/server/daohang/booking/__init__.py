"""The booking domain."""
