"""Weather sources that need no network."""
