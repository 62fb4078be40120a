"""Delivery of alerts by push and e-mail."""
