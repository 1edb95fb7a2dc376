from tests.access import ADMIN_AND_PLANNER, CODE_REFERENCES, EVERY_ROLE, AccessCase
from tests.factories import ObjectFactory, OrderFactory, UserFactory

REFERENCES = {"objectId": ObjectFactory, "assigneeId": UserFactory, **CODE_REFERENCES}

ACCESS_CASES = [
    AccessCase("GET", "/orders", EVERY_ROLE, OrderFactory),
    AccessCase("POST", "/orders", ADMIN_AND_PLANNER, OrderFactory, REFERENCES),
    AccessCase(
        "POST",
        "/orders/bulk-update",
        ADMIN_AND_PLANNER,
        references={"orderIds": OrderFactory, "assigneeId": UserFactory},
        body={"dueDate": "2027-03-08"},
    ),
    AccessCase("GET", "/orders/{id}", EVERY_ROLE, OrderFactory),
    AccessCase("PATCH", "/orders/{id}", ADMIN_AND_PLANNER, OrderFactory, REFERENCES),
    AccessCase("POST", "/orders/{id}/start", EVERY_ROLE, OrderFactory),
    AccessCase("POST", "/orders/{id}/step", EVERY_ROLE, OrderFactory),
    AccessCase("POST", "/orders/{id}/codes", EVERY_ROLE, OrderFactory, CODE_REFERENCES),
    AccessCase("POST", "/orders/{id}/complete", EVERY_ROLE, OrderFactory, CODE_REFERENCES),
    AccessCase("POST", "/orders/{id}/cancel", EVERY_ROLE, OrderFactory),
]
