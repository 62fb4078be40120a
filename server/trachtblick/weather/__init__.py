"""Provider clients, feed parsers and stored station values."""
