import uuid

import pytest

from tests.factories import CodeFactory, OrderFactory, UserFactory
from wrenchline.orders.steps import build_step_results
from wrenchline.sync.tests.devices import Device


@pytest.fixture
def device(technician):
    return Device(technician)


@pytest.fixture
def other_device(organisation):
    return Device(UserFactory(organisation=organisation, role="planner"))


@pytest.fixture
def order(organisation):
    """An order without steps that is ready to be completed."""
    feedback_code = CodeFactory(organisation=organisation)
    return OrderFactory(
        organisation=organisation, status="in_progress", feedback_code=feedback_code
    )


@pytest.fixture
def checklist_order(organisation):
    """An open order with six unmarked steps."""
    steps = [{"id": str(uuid.uuid4()), "text": "Check", "measurement": None} for _ in range(6)]
    step_results = build_step_results(steps, previous_readings={})
    return OrderFactory(organisation=organisation, step_results=step_results)
