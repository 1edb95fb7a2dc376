from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.pagination import LimitOffsetPagination
from rest_framework.request import Request

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500
MAX_OFFSET = 100_000_000


class PageQuerySerializer(serializers.Serializer[Any]):
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )
    offset = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, default=0)


class OffsetPagination(LimitOffsetPagination):
    """Rejects an invalid `limit` or `offset`, where the base class substitutes a default."""

    def get_limit(self, request: Request) -> int:
        return _parse_page_query(request)["limit"]

    def get_offset(self, request: Request) -> int:
        return _parse_page_query(request)["offset"]

    def slice_queryset(self, queryset: QuerySet[Any], request: Request) -> QuerySet[Any]:
        """Like `paginate_queryset`, but leave the page unevaluated."""
        page = _parse_page_query(request)
        self.request, self.limit, self.offset = request, page["limit"], page["offset"]
        self.count = queryset.count()
        return queryset[self.offset : self.offset + self.limit]


def _parse_page_query(request: Request) -> dict[str, int]:
    serializer = PageQuerySerializer(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
