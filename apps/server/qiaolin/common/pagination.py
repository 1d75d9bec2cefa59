from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from django.db.models import QuerySet
from rest_framework import serializers

from qiaolin.common.serializers import CamelCaseSerializer

PAGE_SIZE = 20
MAX_PAGE_NUMBER = 500

Row = TypeVar("Row")


@dataclass(frozen=True)
class Page(Generic[Row]):
    results: list[Row]
    next_page: int | None


class PageQuerySerializer(CamelCaseSerializer):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class PageSerializer(CamelCaseSerializer):
    next_page = serializers.IntegerField(allow_null=True)


def fetch_page(queryset: QuerySet[Any, Row], page_number: int) -> Page[Row]:
    return build_page(list(slice_page(queryset, page_number)), page_number)


def slice_page(queryset: QuerySet[Any, Row], page_number: int) -> QuerySet[Any, Row]:
    """Select one page and one more row, which replaces COUNT as the sign of a next page."""
    offset = (page_number - 1) * PAGE_SIZE
    return queryset[offset : offset + PAGE_SIZE + 1]


def build_page(rows: list[Row], page_number: int) -> Page[Row]:
    has_next_page = len(rows) > PAGE_SIZE and page_number < MAX_PAGE_NUMBER
    return Page(results=rows[:PAGE_SIZE], next_page=page_number + 1 if has_next_page else None)
