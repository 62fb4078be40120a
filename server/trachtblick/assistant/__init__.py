"""Questions to the language model."""
