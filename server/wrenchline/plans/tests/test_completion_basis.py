import pytest

from tests.factories import PlanFactory
from wrenchline.generation.services import generate_orders
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.tests.workflow import cancel_order, complete_order
from wrenchline.plans.models import MaintenancePlan


@pytest.fixture
def order(organisation, time_machine):
    """The order due Mar 1 of a plan that repeats 30 days after completion. Today is Mar 12."""
    PlanFactory(
        organisation=organisation,
        schedule_basis="completion_date",
        interval_value=30,
        interval_unit="day",
    )
    time_machine.move_to("2027-03-01T08:00Z")
    generate_orders(organisation)
    time_machine.move_to("2027-03-12T08:00Z")
    return WorkOrder.objects.get()


def get_next_due():
    return MaintenancePlan.objects.get().next_due.isoformat()


def test_completion_sets_next_due_one_interval_later(order, time_machine):
    time_machine.move_to("2027-03-10T15:00Z")

    complete_order(order)

    assert get_next_due() == "2027-04-09"


def test_offline_completion_counts_from_the_device_time(order):
    complete_order(order, device_time="2027-03-10T15:00Z")

    assert get_next_due() == "2027-04-09"


@pytest.mark.parametrize("device_time", ["2031-01-01T00:00Z", "1970-01-01T00:00Z"])
def test_impossible_device_time_counts_as_the_time_of_receipt(order, device_time):
    complete_order(order, device_time)

    assert get_next_due() == "2027-04-11"


def test_completion_day_is_taken_in_the_time_zone_of_the_organisation(order):
    order.organisation.time_zone = "Pacific/Auckland"

    complete_order(order, device_time="2027-03-10T15:00Z")

    assert get_next_due() == "2027-04-10"


def test_cancelling_keeps_the_date_that_generation_set(order):
    cancel_order(order)

    assert get_next_due() == "2027-03-31"


def test_generation_steps_from_next_due(organisation, order, time_machine):
    complete_order(order, device_time="2027-03-10T15:00Z")
    time_machine.move_to("2027-04-09T08:00Z")

    generate_orders(organisation)

    assert get_next_due() == "2027-05-09"


def test_late_completion_of_a_superseded_order_leaves_next_due(organisation, order, time_machine):
    cancel_order(order)
    time_machine.move_to("2027-03-31T08:00Z")
    generate_orders(organisation)

    complete_order(order, device_time="2027-03-10T15:00Z")

    assert get_next_due() == "2027-04-30"
