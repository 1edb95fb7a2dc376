"""Runs a Celery worker in a single process."""

import warnings

from config.celery import app
from dev.server.environment import start_clock

if __name__ == "__main__":
    # Development and CI containers run as root.
    warnings.filterwarnings("ignore", "You're running the worker with superuser privileges")
    start_clock()
    app.start(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])
