from datetime import UTC, date, datetime, time, timedelta
from typing import Any, cast

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from rest_framework.request import Request

from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.limits import MAX_DATE, MAX_NAME_LENGTH, MIN_DATE
from wrenchline.core.models import Organisation
from wrenchline.core.permissions import get_organisation
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import UNFINISHED_STATUSES, OrderStatus

DUE_WINDOW = timedelta(days=7)
LATEST_CLOSED_FIRST = ("-received_at", "-number")


class OrderTab(models.TextChoices):
    OPEN = "open"
    DUE = "due"
    OVERDUE = "overdue"
    DONE = "done"


def build_tab_condition(tab: OrderTab, today: date) -> Q:
    is_unfinished = Q(status__in=UNFINISHED_STATUSES)
    return {
        OrderTab.OPEN: is_unfinished,
        OrderTab.DUE: is_unfinished & Q(due_date__range=(today, today + DUE_WINDOW)),
        OrderTab.OVERDUE: is_unfinished & Q(due_date__lt=today),
        OrderTab.DONE: ~is_unfinished,
    }[tab]


def build_search_condition(word: str, organisation: Organisation) -> Q:
    """Match `word` as a whole order number, or within the title, object name or object code."""
    matching_objects = MaintenanceObject.objects.filter(
        Q(name__unaccent__icontains=word) | Q(code__unaccent__icontains=word),
        organisation=organisation,
    )
    condition = Q(object__in=matching_objects) | Q(title__unaccent__icontains=word)
    digits = word.removeprefix("#")
    return condition | Q(number=int(digits)) if digits.isdecimal() else condition


class OrderFilterSet(ApiFilterSet):
    tab = filters.ChoiceFilter(choices=OrderTab.choices, method="filter_by_tab")
    status = filters.ChoiceFilter(choices=OrderStatus.choices)
    object_id = filters.UUIDFilter()
    plan_id = filters.UUIDFilter()
    assignee_id = filters.UUIDFilter()
    search = filters.CharFilter(
        method="filter_by_search",
        max_length=MAX_NAME_LENGTH,
        help_text=(
            "Each word must be the order's number, or occur in its title or its object's name or"
            " code. Case and accents are ignored."
        ),
    )
    received_before = filters.IsoDateTimeFilter(
        method="filter_by_received_before",
        validators=[
            MinValueValidator(datetime.combine(MIN_DATE, time.min, UTC)),
            MaxValueValidator(datetime.combine(MAX_DATE, time.max, UTC)),
        ],
        help_text="Closed orders whose `receivedAt` is earlier than this, latest first.",
    )

    @property
    def organisation(self) -> Organisation:
        return get_organisation(cast("Request", self.request))

    def filter_by_tab(self, queryset: QuerySet[Any], name: str, tab: OrderTab) -> QuerySet[Any]:
        queryset = queryset.filter(build_tab_condition(tab, self.organisation.get_today()))
        return queryset.order_by(*LATEST_CLOSED_FIRST) if tab == OrderTab.DONE else queryset

    def filter_by_search(self, queryset: QuerySet[Any], name: str, text: str) -> QuerySet[Any]:
        for word in text.split():
            queryset = queryset.filter(build_search_condition(word, self.organisation))
        return queryset

    def filter_by_received_before(
        self, queryset: QuerySet[Any], name: str, instant: datetime
    ) -> QuerySet[Any]:
        # PostgreSQL rejects a UTC offset of 16 hours or more.
        queryset = queryset.filter(received_at__lt=instant.astimezone(UTC))
        return queryset.order_by(*LATEST_CLOSED_FIRST)
