"""Feedback from the app."""
