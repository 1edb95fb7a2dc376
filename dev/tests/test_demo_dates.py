"""Invariants of the demo plant that month ends, leap days and midnight could break."""

import pytest
from django.db.models import F, Q
from django.utils import timezone

from wrenchline.orders.models import UNFINISHED_STATUSES, WorkOrder
from wrenchline.resources.models import Resource

pytestmark = [
    pytest.mark.usefixtures("demo_organisation"),
    pytest.mark.parametrize(
        "load_instant",
        ["2027-01-01T00:00:00+01:00", "2027-09-03T23:59:59+02:00", "2028-02-29T12:00:00+01:00"],
    ),
]


def test_generation_after_loading_creates_nothing(demo_client):
    response = demo_client.post("/generate")

    assert response.json() == {"createdCount": 0}


def test_three_of_eighteen_unfinished_orders_are_overdue(demo_organisation):
    unfinished_orders = WorkOrder.objects.filter(status__in=UNFINISHED_STATUSES)

    overdue_orders = unfinished_orders.filter(due_date__lt=demo_organisation.get_today())

    assert (overdue_orders.count(), unfinished_orders.count()) == (3, 18)


def test_nothing_is_dated_in_the_future():
    now = timezone.now()

    assert list(WorkOrder.objects.filter(Q(created_at__gt=now) | Q(received_at__gt=now))) == []
    assert list(Resource.objects.filter(received_at__gt=now)) == []


def test_no_order_is_started_or_closed_before_its_creation():
    is_premature = Q(started_at__lt=F("created_at")) | Q(received_at__lt=F("created_at"))

    assert list(WorkOrder.objects.filter(is_premature)) == []
