"""Hides the contact details that a poster typed into free text."""

import re
import unicodedata
from collections.abc import Callable, Iterator

MASK = "•••••"

# Folding is one character to one, so a match in folded text has the same span in the original.
CHINESE_DIGITS = str.maketrans(
    "〇零一幺二三四五六七八九壹贰叁肆伍陆柒捌玖", "001123456789123456789"
)

EMAIL_PATTERN = re.compile(r"(?<![\w.%+-])[\w.%+-]+ ?@ ?[\w-]+(?:[.。][\w-]+)+", re.ASCII)
LINK_PATTERN = re.compile(r"(?:https?://|\b(?:wa|t)\.me/)[!-~]+", re.ASCII | re.IGNORECASE)
# Seven or more digits, with short runs of separators or keycap-emoji marks between them.
# The lookahead spares a street address such as 136-20 38th Ave.
PHONE_PATTERN = re.compile(
    r"\(?\+?\d(?:[ .·/()_\-‐‑–—−\u200b\ufe0f\u20e3]{0,3}\d){6,}(?!(?:st|nd|rd|th)\b)"
)
NOT_A_PHONE_PATTERN = re.compile(
    r"""\(?(?:
        \d{1,3}\.?\d[05]0\ ?[-–—]\ ?\d{1,3}\.?\d[05]0  # 4000-4500
        | \d[05]0\ ?[-–—]\ ?1\.?\d[05]0                # 900-1200
        | \d{1,2}\.\d{3}\.000                          # 1.200.000
        | 20\d\d[-./][01]?\d[-./][0-3]?\d              # 2027-02-01
        | [0-3]?\d[-./][0-3]?\d[-./]20\d\d             # 01/02/2027
    )""",
    re.VERBOSE,
)
MESSENGER_ID_PATTERN = re.compile(
    r"""
    (?:[微薇威v]信|[加+][微薇v]|\b(?:we\ ?chat|weixin|wx|vx|telegram|line\ id))
    (?:[号號码碼是为為请請加我搜索联聯系繫]|\b(?:id|is|es|me|at)\b|[\s:=@#(【「“"-]){0,8}
    (?!(?:whatsapp|preferred|please|group|message)\b)
    (?P<id>[a-z0-9_][\w-]{4,31})
    """,
    re.ASCII | re.IGNORECASE | re.VERBOSE,
)


def mask_contacts(text: str, *, wechat_id: str | None) -> str:
    """Replace phone numbers, e-mail addresses, links, labelled IDs and `wechat_id` with MASK."""
    return replace_contacts(text, lambda _contact: MASK, wechat_id=wechat_id)


def replace_contacts(
    text: str, get_replacement: Callable[[str], str], *, wechat_id: str | None = None
) -> str:
    pieces = []
    position = 0
    spans = find_contact_spans(fold_text(text), wechat_id)
    # Of two spans with one start, the longer is the whole contact.
    for start, end in sorted(spans, key=lambda span: (span[0], -span[1])):
        if start >= position:
            pieces += [text[position:start], get_replacement(text[start:end])]
        position = max(position, end)
    return "".join([*pieces, text[position:]])


def fold_text(text: str) -> str:
    """Convert full-width characters and circled or Chinese digits to ASCII, keeping the length."""
    return "".join(
        unicodedata.normalize("NFKC", character)[0] for character in text.translate(CHINESE_DIGITS)
    )


def find_phone_numbers(text: str) -> Iterator[re.Match[str]]:
    candidates = PHONE_PATTERN.finditer(text)
    return (match for match in candidates if not NOT_A_PHONE_PATTERN.fullmatch(match[0]))


def find_contact_spans(text: str, wechat_id: str | None) -> list[tuple[int, int]]:
    matches = [
        *EMAIL_PATTERN.finditer(text),
        *LINK_PATTERN.finditer(text),
        *find_phone_numbers(text),
    ]
    if wechat_id:
        matches += re.finditer(re.escape(wechat_id), text, re.IGNORECASE)
    return [
        *(match.span() for match in matches),
        *(match.span("id") for match in MESSENGER_ID_PATTERN.finditer(text)),
    ]
