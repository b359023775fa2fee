"""Starting states of the acceptance checks."""
