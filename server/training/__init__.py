"""Training and evaluation of the bundled species model. See docs/recognition.md."""
