"""API and weather jobs of the Trachtblick app."""
