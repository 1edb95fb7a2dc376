"""When a plan generates an order, and where its schedule continues."""

from datetime import date

import pytest

from tests.factories import OrderFactory, PlanFactory
from wrenchline.generation.services import generate_orders
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.tests.workflow import cancel_order, complete_order
from wrenchline.plans.models import MaintenancePlan


@pytest.fixture
def generate_on(organisation, time_machine):
    def generate_on_day(day):
        time_machine.move_to(f"{day}T08:00Z")
        return generate_orders(organisation)

    return generate_on_day


@pytest.fixture
def weekly_plan(organisation):
    return PlanFactory(organisation=organisation, interval_unit="week", start_date=date(2027, 3, 1))


def get_next_due():
    return MaintenancePlan.objects.get().next_due.isoformat()


def list_due_dates():
    return [order.due_date.isoformat() for order in WorkOrder.objects.order_by("number")]


def test_generation_advances_january_31_to_february_28(organisation, generate_on):
    PlanFactory(organisation=organisation, start_date=date(2027, 1, 31))

    generate_on("2027-01-31")

    plan = MaintenancePlan.objects.get()
    assert (plan.last_generated, plan.next_due) == (date(2027, 1, 31), date(2027, 2, 28))


def test_monthly_plan_returns_to_day_31_after_february(organisation, generate_on):
    PlanFactory(organisation=organisation, start_date=date(2027, 1, 31), next_due=date(2027, 2, 28))

    generate_on("2027-02-28")

    assert get_next_due() == "2027-03-31"


@pytest.mark.parametrize(("today", "expected_count"), [("2027-03-07", 0), ("2027-03-08", 1)])
def test_order_is_generated_from_the_first_lead_day(
    organisation, generate_on, today, expected_count
):
    PlanFactory(organisation=organisation, start_date=date(2027, 3, 10), lead_days=2)

    assert generate_on(today) == expected_count


def test_missed_cycles_give_one_order_with_the_oldest_due_date(weekly_plan, generate_on):
    generate_on("2027-03-24")

    order = WorkOrder.objects.get()
    assert (order.due_date, order.skipped_cycle_count) == (date(2027, 3, 1), 3)
    assert get_next_due() == "2027-03-29"


def test_cycle_due_today_is_merged_into_the_overdue_order(weekly_plan, generate_on):
    generate_on("2027-03-08")

    assert (WorkOrder.objects.get().skipped_cycle_count, get_next_due()) == (1, "2027-03-15")


@pytest.mark.parametrize("status", ["open", "in_progress"])
def test_unfinished_order_blocks_the_next_one(weekly_plan, generate_on, status):
    generate_on("2027-03-01")
    WorkOrder.objects.update(status=status)

    generate_on("2027-03-24")

    assert (list_due_dates(), get_next_due()) == (["2027-03-01"], "2027-03-08")


def test_unfinished_order_without_a_plan_blocks_nothing(organisation, weekly_plan, generate_on):
    OrderFactory(organisation=organisation, object=weekly_plan.object)

    assert generate_on("2027-03-01") == 1


def test_lead_time_longer_than_the_interval_gives_one_order(organisation, generate_on):
    PlanFactory(organisation=organisation, interval_unit="day", lead_days=90)

    assert generate_on("2027-03-01") == 1


@pytest.mark.parametrize("close_order", [complete_order, cancel_order])
def test_closing_an_order_leaves_next_due(weekly_plan, generate_on, time_machine, close_order):
    generate_on("2027-03-01")
    time_machine.move_to("2027-03-24T08:00Z")

    close_order(WorkOrder.objects.get())

    assert get_next_due() == "2027-03-08"


def test_cycles_that_passed_during_an_unfinished_order_are_missed(
    weekly_plan, generate_on, time_machine
):
    generate_on("2027-03-01")
    time_machine.move_to("2027-03-24T07:00Z")
    complete_order(WorkOrder.objects.get())

    generate_on("2027-03-24")

    assert (list_due_dates(), get_next_due()) == (["2027-03-01", "2027-03-08"], "2027-03-29")


def test_early_completion_gives_no_second_order(organisation, generate_on, time_machine):
    PlanFactory(
        organisation=organisation, interval_unit="year", start_date=date(2027, 10, 1), lead_days=7
    )
    generate_on("2027-09-24")
    time_machine.move_to("2027-09-29T08:00Z")
    complete_order(WorkOrder.objects.get())

    generate_on("2027-09-30")

    assert (list_due_dates(), get_next_due()) == (["2027-10-01"], "2028-10-01")


def test_cancelling_skips_the_cycle(organisation, generate_on):
    PlanFactory(organisation=organisation, interval_value=5, interval_unit="year")
    generate_on("2027-03-01")
    cancel_order(WorkOrder.objects.get())

    generate_on("2027-03-02")

    assert (list_due_dates(), get_next_due()) == (["2027-03-01"], "2032-03-01")


@pytest.mark.parametrize(("status", "expected_count"), [("out_of_service", 1), ("retired", 0)])
def test_only_retirement_stops_generation(organisation, generate_on, status, expected_count):
    PlanFactory(organisation=organisation, object__status=status)

    assert generate_on("2027-03-01") == expected_count


def test_inactive_plan_generates_nothing(organisation, generate_on):
    PlanFactory(organisation=organisation, active=False)

    assert generate_on("2027-03-01") == 0


def test_plan_of_another_organisation_generates_nothing(generate_on):
    PlanFactory()

    assert generate_on("2027-03-01") == 0
