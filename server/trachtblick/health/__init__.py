"""Liveness and data freshness."""
