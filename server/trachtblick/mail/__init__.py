"""The mail outbox and SMTP."""
