from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from wrenchline.accounts.tokens import issue_tokens


class UserClient(APIClient):
    """Sends each request with a new access token of `user`, so a test may move the clock."""

    def __init__(self, user):
        super().__init__()
        self.user = user

    def request(self, **kwargs):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_tokens(self.user)['access']}")
        return super().request(**kwargs)


def run_concurrently(functions):
    """Start `functions` together, one thread each, and return their results in order.

    The calling test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
