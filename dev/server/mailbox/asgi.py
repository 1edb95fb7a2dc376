"""The mailbox is a Django project of its own, which needs no database."""

from pathlib import Path

from django.conf import settings
from django.core.asgi import get_asgi_application

from dev.server.environment import HOST

settings.configure(
    ALLOWED_HOSTS=["localhost", HOST],
    ROOT_URLCONF="dev.server.mailbox.views",
    TEMPLATES=[
        {
            "BACKEND": "django.template.backends.django.DjangoTemplates",
            "DIRS": [Path(__file__).parent],
        }
    ],
    # Times are shown in the machine's time zone.
    TIME_ZONE=None,
    USE_TZ=False,
)

application = get_asgi_application()
