"""Service alerts of the rail and metro operators."""
