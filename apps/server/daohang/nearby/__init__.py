"""The nearby domain."""
