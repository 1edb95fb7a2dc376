"""Production settings with development defaults for the environment."""

import os

import environ
from django.conf import global_settings

from dev.server.environment import API_PORT, CACHE_DIRECTORY, CLOCK_START, HOST, SMTP_PORT

os.environ.setdefault("DATABASE_URL", "postgres:///wrenchline")
database_name = environ.Env().db_url("DATABASE_URL")["NAME"]

# Holds the files that belong to this database. `prepare --reset` deletes it.
STATE_DIRECTORY = CACHE_DIRECTORY / f"server-{database_name}"

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-of-at-least-32-bytes")
# The Android emulator reaches its host at 10.0.2.2.
os.environ.setdefault("ALLOWED_HOSTS", f"localhost,{HOST},10.0.2.2")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{API_PORT}")
os.environ.setdefault("EMAIL_URL", f"smtp://{HOST}:{SMTP_PORT}")
os.environ.setdefault("REDIS_KEY_PREFIX", database_name)
os.environ.setdefault("MEDIA_ROOT", str(STATE_DIRECTORY / "media"))

# Re-exports every production setting. It reads the environment, so it follows the defaults.
from config.settings import *  # noqa: E402, F403

ROOT_URLCONF = "dev.server.urls"

# Django hashes with the first entry and verifies with any, so a database works in both modes.
fast_hasher = "django.contrib.auth.hashers.MD5PasswordHasher"
if CLOCK_START:
    PASSWORD_HASHERS = [fast_hasher, *global_settings.PASSWORD_HASHERS]
else:
    PASSWORD_HASHERS = [*global_settings.PASSWORD_HASHERS, fast_hasher]
