"""Serves the API, with the routes under /dev, on API_PORT."""

from dev.server.environment import API_PORT, start_clock
from dev.server.serving import serve_application

if __name__ == "__main__":
    start_clock()
    serve_application("config.asgi:application", API_PORT)
