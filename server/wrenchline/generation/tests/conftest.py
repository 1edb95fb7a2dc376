import pytest


@pytest.fixture(autouse=True)
def set_today(time_machine):
    """Start on the day on which a plan from `PlanFactory` falls due."""
    time_machine.move_to("2027-03-01T08:00Z")
