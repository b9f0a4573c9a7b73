"""The schedule model that every mode imports into."""
