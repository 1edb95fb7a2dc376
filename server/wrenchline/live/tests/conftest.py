import json
import socket
from contextlib import ExitStack
from threading import Thread

import pytest
import uvicorn
from websockets.sync.client import connect

from config.asgi import application
from wrenchline.accounts.tokens import issue_tokens


class ServerThread(Thread):
    """Serves the ASGI application with uvicorn on a free loopback port."""

    def __init__(self):
        super().__init__(daemon=True)
        self.server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
        self.socket = socket.create_server(("127.0.0.1", 0))
        self.port = self.socket.getsockname()[1]

    def run(self):
        self.server.run([self.socket])

    def stop(self):
        """Return whether the server has stopped, which it does once every consumer has exited."""
        self.server.should_exit = True
        self.join(timeout=30)
        return not self.is_alive()


@pytest.fixture
def server(transactional_db):
    thread = ServerThread()
    thread.start()
    yield thread
    assert thread.stop()


@pytest.fixture
def open_socket(server):
    with ExitStack() as stack:
        yield lambda path="/live": stack.enter_context(
            connect(f"ws://127.0.0.1:{server.port}{path}", proxy=None)
        )


@pytest.fixture
def open_ready_socket(open_socket):
    def authenticate_socket(user):
        websocket = open_socket()
        websocket.send(json.dumps({"access": issue_tokens(user)["access"]}))
        assert json.loads(websocket.recv(timeout=30)) == {"type": "ready"}
        return websocket

    return authenticate_socket
