"""Metro and light rail: import, boards and live countdowns."""
