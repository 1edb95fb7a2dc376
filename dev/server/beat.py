"""Runs the Celery scheduler."""

from config.celery import app
from dev.server.settings import STATE_DIRECTORY
from dev.server.signals import install_exit_handlers

if __name__ == "__main__":
    install_exit_handlers()
    STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    schedule_path = STATE_DIRECTORY / "beat-schedule"
    app.start(["--quiet", "beat", f"--schedule={schedule_path}", "--loglevel=WARNING"])
