"""Settings come from the environment and default to values that are safe in production."""

from datetime import timedelta
from pathlib import Path

import environ
from celery.schedules import crontab

from config.environment import get_required_variable

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()

SECRET_KEY = get_required_variable("SECRET_KEY", "a random string of at least 50 characters")
DEBUG = env.bool("DEBUG", default=False)
ALLOWED_HOSTS = [
    host.strip()
    for host in get_required_variable("ALLOWED_HOSTS", "comma-separated host names").split(",")
]
PUBLIC_URL = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    "wrenchline.core",
    "wrenchline.accounts",
    "wrenchline.objects",
    "wrenchline.codes",
    "wrenchline.presets",
    "wrenchline.plans",
    "wrenchline.orders",
    "wrenchline.events",
    "wrenchline.resources",
    "wrenchline.attachments",
    "wrenchline.selections",
    "wrenchline.generation",
    "wrenchline.lifecycle",
    "wrenchline.history",
    "wrenchline.documents",
    "wrenchline.delivery",
    "wrenchline.labels",
    "wrenchline.logbook",
    "wrenchline.reports",
    "wrenchline.imports",
    "wrenchline.sync",
    "wrenchline.live",
    "wrenchline.diagnostics",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

# A reverse proxy terminates TLS. uvicorn takes the scheme and client address from its
# X-Forwarded headers if the proxy is on loopback or listed in FORWARDED_ALLOW_IPS.
SECURE_HSTS_SECONDS = env.int("SECURE_HSTS_SECONDS", default=365 * 24 * 60 * 60)
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SILENCED_SYSTEM_CHECKS = [
    # CSRF middleware: the API sets no cookie, so a forged request carries no credentials.
    "security.W003",
    # SECURE_SSL_REDIRECT: the proxy redirects, and health checks reach uvicorn over plain HTTP.
    "security.W008",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

TIME_ZONE = "UTC"
USE_I18N = False

# Storage

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
        # Caps the pool's backoff. By default it sleeps for up to two minutes during an outage.
        "reconnect_timeout": 5,
    },
    options="-c lock_timeout=10s",
)
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["wrenchline.accounts.tokens.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["wrenchline.core.permissions.RolePermission"],
    "DEFAULT_PARSER_CLASSES": ["wrenchline.core.encoding.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["wrenchline.core.encoding.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "wrenchline.core.encoding.JsonNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "wrenchline.core.pagination.OffsetPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "wrenchline.core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "wrenchline.core.errors.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Wrenchline API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, enums stay inline and need no generated component names.
    "POSTPROCESSING_HOOKS": [],
    "GET_LIB_DOC_EXCLUDES": "wrenchline.core.openapi.get_undocumented_classes",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Mail

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Wrenchline <wrenchline@localhost>")

# Background jobs and live updates

REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
# Installations that share one Redis server need distinct prefixes.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="wrenchline")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # With a `socket_timeout`, redis-py on Python 3.11 can swallow a cancellation, and the
            # consumer then never exits. Callers set their own timeouts.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2, "socket_timeout": None}],
            "prefix": f"{REDIS_KEY_PREFIX}:live",
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-operation-results": {
        "task": "wrenchline.sync.tasks.delete_expired_results",
        "schedule": crontab(hour=3, minute=40),
    },
    # Hourly, so that every time zone is served soon after its midnight.
    "generate-orders": {
        "task": "wrenchline.generation.tasks.generate_all_orders",
        "schedule": crontab(minute=1),
    },
    "send-pending-codes": {
        "task": "wrenchline.accounts.tasks.send_pending_codes",
        "schedule": crontab(),
    },
    "delete-expired-rate-counters": {
        "task": "wrenchline.core.tasks.delete_expired_rate_counters",
        "schedule": crontab(minute=20),
    },
    "delete-expired-reports": {
        "task": "wrenchline.diagnostics.tasks.delete_expired_reports",
        "schedule": crontab(hour=0, minute=20),
    },
    "delete-expired-import-uploads": {
        "task": "wrenchline.imports.tasks.delete_expired_uploads",
        "schedule": crontab(minute=41),
    },
    "send-pending-order-emails": {
        "task": "wrenchline.delivery.tasks.send_all_pending_emails",
        "schedule": crontab(),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
