import pytest

from config.celery import app
from tests.factories import PlanFactory
from wrenchline.generation.tasks import generate_all_orders
from wrenchline.orders.models import WorkOrder

pytestmark = pytest.mark.django_db


def test_task_is_scheduled_every_hour():
    entry = app.conf.beat_schedule["generate-orders"]

    assert entry["task"] == generate_all_orders.name
    assert (entry["schedule"].hour, entry["schedule"].minute) == (set(range(24)), {1})


def test_each_organisation_gets_its_own_order_number_1():
    PlanFactory.create_batch(2)

    generate_all_orders()

    assert [order.number for order in WorkOrder.objects.all()] == [1, 1]


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_count"),
    [
        ("Pacific/Auckland", "2027-01-09T10:59Z", 0),
        ("Pacific/Auckland", "2027-01-09T11:00Z", 1),
        ("America/Los_Angeles", "2027-01-10T07:59Z", 0),
        ("America/Los_Angeles", "2027-01-10T08:00Z", 1),
    ],
)
def test_plan_falls_due_at_local_midnight(time_machine, time_zone, now, expected_count):
    time_machine.move_to(now)
    PlanFactory(organisation__time_zone=time_zone, start_date="2027-01-10")

    generate_all_orders()

    assert WorkOrder.objects.count() == expected_count


def test_failure_in_one_organisation_does_not_stop_the_others(caplog):
    corrupt_plan = PlanFactory(steps=[{}])
    valid_plan = PlanFactory()

    generate_all_orders()

    assert WorkOrder.objects.get().plan == valid_plan
    assert f"failed for organisation_id={corrupt_plan.organisation_id}" in caplog.text
