"""Receives mail on SMTP_PORT and shows it over HTTP on MAILBOX_PORT."""

import sys

from aiosmtpd.controller import Controller

from dev.server.environment import HOST, MAILBOX_PORT, SMTP_PORT
from dev.server.mailbox.views import inbox
from dev.server.serving import serve_application


def main() -> None:
    smtp_server = Controller(inbox, hostname=HOST, port=SMTP_PORT, server_hostname="localhost")
    try:
        smtp_server.start()
    except OSError as error:
        sys.exit(f"Cannot listen on SMTP_PORT={SMTP_PORT}: {error}")
    try:
        serve_application("dev.server.mailbox.asgi:application", MAILBOX_PORT)
    finally:
        smtp_server.stop()


if __name__ == "__main__":
    main()
