import uuid

import pytest

from tests.factories import OrderFactory
from wrenchline.orders.steps import build_step_results


@pytest.fixture
def checklist_order(organisation):
    """An order in progress with two unmarked steps."""
    steps = [
        {"id": str(uuid.uuid4()), "text": text, "measurement": None}
        for text in ["Check oil", "Check belt"]
    ]
    step_results = build_step_results(steps, previous_readings={})
    return OrderFactory(organisation=organisation, status="in_progress", step_results=step_results)
