"""The Daohang server."""
