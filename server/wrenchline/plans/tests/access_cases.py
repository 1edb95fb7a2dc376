from tests.access import ADMIN_AND_PLANNER, EVERY_ROLE, AccessCase
from tests.factories import (
    ObjectFactory,
    PlanFactory,
    PrinterFactory,
    RecipientGroupFactory,
    UserFactory,
)

REFERENCES = {
    "objectId": ObjectFactory,
    "defaultAssigneeId": UserFactory,
    "recipientGroupId": RecipientGroupFactory,
    "printerId": PrinterFactory,
}

ACCESS_CASES = [
    AccessCase("GET", "/plans", EVERY_ROLE, PlanFactory),
    AccessCase("POST", "/plans", ADMIN_AND_PLANNER, PlanFactory, REFERENCES),
    AccessCase("POST", "/plans/preview", ADMIN_AND_PLANNER, references={"planId": PlanFactory}),
    AccessCase("GET", "/plans/forecast", EVERY_ROLE),
    AccessCase("GET", "/plans/{id}", EVERY_ROLE, PlanFactory),
    AccessCase("PATCH", "/plans/{id}", ADMIN_AND_PLANNER, PlanFactory, REFERENCES),
    AccessCase("DELETE", "/plans/{id}", ADMIN_AND_PLANNER, PlanFactory),
]
