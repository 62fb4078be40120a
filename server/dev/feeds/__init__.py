"""A loopback server and generated files in the formats of the weather services."""
