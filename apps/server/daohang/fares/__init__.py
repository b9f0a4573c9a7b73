"""Fare tables of the railways and metros, and the price of a sequence of rides."""
