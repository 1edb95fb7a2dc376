from tests.access import ADMIN_ONLY, ANONYMOUS, EVERY_ROLE, AccessCase
from tests.factories import UserFactory

ACCESS_CASES = [
    AccessCase("POST", "/auth/login", ANONYMOUS),
    AccessCase("POST", "/auth/refresh", ANONYMOUS),
    AccessCase("POST", "/auth/reset-request", ANONYMOUS),
    AccessCase("POST", "/auth/reset-confirm", ANONYMOUS),
    AccessCase("GET", "/me", EVERY_ROLE),
    AccessCase("PATCH", "/me", EVERY_ROLE),
    AccessCase("POST", "/me/password", EVERY_ROLE),
    AccessCase("GET", "/organisation", EVERY_ROLE),
    AccessCase("POST", "/organisation", ADMIN_ONLY),
    AccessCase("PATCH", "/organisation", ADMIN_ONLY),
    AccessCase("GET", "/users", EVERY_ROLE, UserFactory),
    AccessCase("GET", "/users/{id}", EVERY_ROLE, UserFactory),
    AccessCase("PATCH", "/users/{id}", ADMIN_ONLY, UserFactory),
    AccessCase("POST", "/users/invite", ADMIN_ONLY, UserFactory),
    AccessCase("POST", "/users/{id}/resend-invite", ADMIN_ONLY, UserFactory),
]
