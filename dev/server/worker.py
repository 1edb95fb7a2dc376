"""Runs a Celery worker in a single process."""

import warnings

from config.celery import app
from dev.server.environment import start_clock
from dev.server.signals import install_exit_handlers

if __name__ == "__main__":
    install_exit_handlers()
    # Development and CI containers run as root.
    warnings.filterwarnings("ignore", "You're running the worker with superuser privileges")
    start_clock()
    app.start(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])
