"""Freeway speeds, detectors, live cameras and speed cameras."""
