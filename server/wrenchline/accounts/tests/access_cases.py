from tests.access import ADMIN_ONLY, ANONYMOUS, AccessCase

ACCESS_CASES = [
    AccessCase("POST", "/auth/login", ANONYMOUS),
    AccessCase("POST", "/auth/refresh", ANONYMOUS),
    AccessCase("POST", "/organisation", ADMIN_ONLY),
]
