"""The daily job, the backfill and the scheduler."""
