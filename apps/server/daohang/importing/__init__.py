"""Replacement of static sources in PostgreSQL."""
