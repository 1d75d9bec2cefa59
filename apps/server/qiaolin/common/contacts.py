"""Formats of the contact details that posts and profiles share."""

from typing import Any

from rest_framework import serializers

from qiaolin.common.serializers import LowercaseEmailField

E164_PATTERN = r"^\+[1-9][0-9]{7,14}$"
# WeChat finds people by ID, QQ number or phone number, so a leading digit or plus sign is valid.
WECHAT_ID_PATTERN = r"^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$"

OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}


def build_phone_field() -> serializers.RegexField:
    return serializers.RegexField(E164_PATTERN, **OPTIONAL)


def build_wechat_field() -> serializers.RegexField:
    return serializers.RegexField(WECHAT_ID_PATTERN, **OPTIONAL)


def build_email_field() -> LowercaseEmailField:
    return LowercaseEmailField(max_length=254, **OPTIONAL)
