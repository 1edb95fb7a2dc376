from tests.access import ANONYMOUS, AccessCase

ACCESS_CASES = [
    AccessCase("POST", "/diagnostics", ANONYMOUS),
    AccessCase("GET", "/health", ANONYMOUS),
]
