"""Runs manage.py in another process, with the production settings and the test database."""

import os
import subprocess
import sys
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection


def run_management_command(*arguments, **variables):
    """Return the finished process. `variables` override the environment, and None removes one."""
    url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"postgres://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}",
        **variables,
    }
    return subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *arguments],
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )
