class InferenceError(Exception):
    """A model call failed. The message names the cause, holds no user text, and may be logged."""
