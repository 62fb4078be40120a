"""Plants, thresholds and bloom estimates."""
