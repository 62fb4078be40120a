"""Cells, coverage, interpolation and the grassland temperature sum (GTS)."""
