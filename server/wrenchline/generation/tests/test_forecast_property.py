from datetime import date, timedelta
from random import Random

import pytest

from tests.factories import PlanFactory
from wrenchline.generation.services import generate_orders
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.tests.workflow import complete_order
from wrenchline.plans.forecast import compute_forecast

# The simulated period contains the leap day of 2028.
TODAY = date(2027, 12, 20)
DAYS = [TODAY + timedelta(days=offset) for offset in range(135)]
INTERVALS = [(5, "day"), (30, "day"), (2, "week"), (1, "month"), (2, "month"), (1, "year")]
MONTH_ENDS = [date(2027, 12, 30), date(2027, 12, 31), date(2028, 1, 31), date(2028, 2, 29)]


def create_random_plans(organisation, random):
    for interval_value, interval_unit in INTERVALS:
        # An overdue order cannot be completed on its due date, which only `due_date` tolerates.
        for schedule_basis, start_date in [
            ("due_date", TODAY - timedelta(days=random.randint(1, 1500))),
            ("due_date", random.choice(MONTH_ENDS)),
            ("completion_date", random.choice(DAYS[:60])),
            ("completion_date", random.choice(MONTH_ENDS)),
        ]:
            PlanFactory(
                organisation=organisation,
                interval_value=interval_value,
                interval_unit=interval_unit,
                schedule_basis=schedule_basis,
                start_date=start_date,
                lead_days=random.choice([0, 2, 14, 90]),
            )


def simulate_days(organisation, time_machine):
    """On each of `DAYS`, generate orders and complete those that are due."""
    for day in DAYS:
        time_machine.move_to(f"{day}T12:00Z")
        generate_orders(organisation)
        for order in WorkOrder.objects.filter(status="open", due_date__lte=day):
            complete_order(order)


@pytest.mark.parametrize(
    ("seed", "first_day"), [(1, date(2020, 1, 1)), (2, TODAY), (3, date(2028, 3, 1))]
)
def test_forecast_equals_day_by_day_generation(organisation, time_machine, seed, first_day):
    create_random_plans(organisation, Random(seed))
    time_machine.move_to(f"{TODAY}T12:00Z")
    forecast = compute_forecast(organisation, first_day=first_day, last_day=DAYS[-1])

    simulate_days(organisation, time_machine)

    generated_dates = {}
    for order in WorkOrder.objects.filter(due_date__range=(first_day, DAYS[-1])).order_by("number"):
        generated_dates.setdefault(order.plan_id, []).append(order.due_date)
    assert len(generated_dates) >= 20
    assert forecast == generated_dates
