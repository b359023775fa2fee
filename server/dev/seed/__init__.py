"""The sample town of the development database."""
