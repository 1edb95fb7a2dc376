"""The directories, addresses and clock that the development processes share."""

import os
from datetime import datetime
from pathlib import Path

import time_machine

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
CACHE_DIRECTORY = REPOSITORY_DIRECTORY / ".cache"

HOST = "127.0.0.1"
API_PORT = int(os.environ.get("API_PORT", "8000"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "1025"))
MAILBOX_PORT = int(os.environ.get("MAILBOX_PORT", "8025"))

CLOCK_START = os.environ.get("CLOCK_START")


def start_clock() -> None:
    """Run this process on a clock that ticks from the ISO instant `CLOCK_START`, if it is set."""
    if CLOCK_START:
        time_machine.travel(datetime.fromisoformat(CLOCK_START).timestamp(), tick=True).start()
