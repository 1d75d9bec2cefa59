import re

# JSON can carry both, but PostgreSQL refuses NUL and UTF-8 cannot encode a lone surrogate.
UNENCODABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")


def remove_unencodable_characters(text: str) -> str:
    return UNENCODABLE_PATTERN.sub("", text)
