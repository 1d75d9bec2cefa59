import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack but not its message, which may quote user data."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        exception_type, _, stack = exc_info
        return "".join([*traceback.format_tb(stack), getattr(exception_type, "__name__", "")])
