from tests.access import EVERY_ROLE, AccessCase

ACCESS_CASES = [
    AccessCase("POST", "/sync", EVERY_ROLE),
    AccessCase("GET", "/sync/changes", EVERY_ROLE),
]
