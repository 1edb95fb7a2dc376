from datetime import date, timedelta
from typing import Any, cast

from django.db import models
from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from rest_framework.request import Request

from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.permissions import get_organisation
from wrenchline.orders.models import UNFINISHED_STATUSES, OrderStatus

DUE_WINDOW = timedelta(days=7)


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


class OrderFilterSet(ApiFilterSet):
    tab = filters.ChoiceFilter(choices=OrderTab.choices, method="filter_by_tab")
    status = filters.ChoiceFilter(choices=OrderStatus.choices)
    object_id = filters.UUIDFilter()
    plan_id = filters.UUIDFilter()
    assignee_id = filters.UUIDFilter()

    def filter_by_tab(self, queryset: QuerySet[Any], name: str, tab: OrderTab) -> QuerySet[Any]:
        today = get_organisation(cast("Request", self.request)).get_today()
        queryset = queryset.filter(build_tab_condition(tab, today))
        return queryset.reverse() if tab == OrderTab.DONE else queryset
