"""The bus domain."""
