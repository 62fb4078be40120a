"""Clients and parsers of the weather services."""
