"""Transport to TDX, without domain knowledge."""
