"""Railways whose trains have numbers."""
