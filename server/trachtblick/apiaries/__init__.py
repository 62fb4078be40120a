"""Apiaries and their bloom records."""
