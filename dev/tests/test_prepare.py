import os
import socket
import subprocess
import sys

from dev.server.environment import REPOSITORY_DIRECTORY


def test_unreachable_database_is_reported_in_one_line_without_the_password():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{refusing_socket.getsockname()[1]}/plant"

        result = subprocess.run(
            [sys.executable, "-m", "dev.server.prepare"],
            cwd=REPOSITORY_DIRECTORY,
            env={
                **os.environ,
                "DJANGO_SETTINGS_MODULE": "dev.server.settings",
                "DATABASE_URL": f"postgres://sam:secret@{address}",
            },
            capture_output=True,
            text=True,
        )

    assert result.returncode == 1
    assert result.stderr == (
        f"Cannot connect to PostgreSQL at postgres://sam@{address} (Connection refused)."
        " Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.\n"
    )
