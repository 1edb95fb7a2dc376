import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This loads the apps, which must precede the import of a consumer that uses models.
http_application = get_asgi_application()

from wrenchline.live.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})

# Import the views now instead of in the first request. Then exempt all imported objects from
# garbage collection, which would otherwise traverse them again during each large response.
import_module(settings.ROOT_URLCONF)
gc.freeze()
