"""Users, passwords, one-time codes and tokens."""
