"""Shared, expiring copies of live feeds."""
