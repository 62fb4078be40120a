"""Data export and imprint."""
