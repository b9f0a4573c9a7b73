"""Rail stations, lines and the trains on them."""
