from tests.access import EVERY_ROLE, AccessCase

ACCESS_CASES = [AccessCase("POST", "/generate", EVERY_ROLE)]
