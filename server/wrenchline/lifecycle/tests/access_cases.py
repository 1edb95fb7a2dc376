from tests.access import ADMIN_AND_PLANNER, ADMIN_ONLY, AccessCase
from tests.factories import ObjectFactory, UserFactory

ACCESS_CASES = [
    AccessCase(
        "POST", "/users/{id}/deactivate", ADMIN_ONLY, UserFactory, {"reassignToId": UserFactory}
    ),
    AccessCase("POST", "/users/{id}/reactivate", ADMIN_ONLY, UserFactory),
    AccessCase("POST", "/users/{id}/revoke-invite", ADMIN_ONLY, UserFactory),
    AccessCase("DELETE", "/objects/{id}", ADMIN_AND_PLANNER, ObjectFactory),
    AccessCase("POST", "/objects/{id}/retire", ADMIN_AND_PLANNER, ObjectFactory),
    AccessCase("POST", "/objects/{id}/duplicate", ADMIN_AND_PLANNER, ObjectFactory),
]
