"""Rail stations and lines."""
