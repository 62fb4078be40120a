"""Alert rules, their evaluation and the inbox."""
