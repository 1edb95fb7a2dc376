# django-stubs types `path` for HTTP views only.
# mypy: disable-error-code="arg-type, list-item"

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from wrenchline.live.consumers import LiveConsumer

# No origin check is needed: the socket authenticates by token, never by cookie.
websocket_application = URLRouter(
    [path("live", LiveConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)
