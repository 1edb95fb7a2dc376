"""Production settings with the values that the test suite and mypy need."""

import os
from pathlib import Path

os.environ.setdefault("SECRET_KEY", "test-only-secret-key-of-at-least-32-bytes")
os.environ.setdefault("ALLOWED_HOSTS", "testserver")
os.environ.setdefault("DATABASE_URL", "postgres:///wrenchline")
os.environ.setdefault("DATABASE_POOL_SIZE", "24")
# Never inherited, because the tests purge the queue under this prefix.
os.environ["REDIS_KEY_PREFIX"] = f"wrenchline-test-{os.getpid()}"
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).parents[2] / ".cache" / "test-media"))

# Re-exports every production setting. It reads the environment, so it follows the defaults.
from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
