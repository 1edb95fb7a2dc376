"""Turns the tables in `data` into model instances."""
