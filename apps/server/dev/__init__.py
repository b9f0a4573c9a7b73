"""Development tooling. The release works with this package deleted."""
