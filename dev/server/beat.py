"""Runs the Celery scheduler."""

from config.celery import app
from dev.server.settings import STATE_DIRECTORY

if __name__ == "__main__":
    STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    schedule_path = STATE_DIRECTORY / "beat-schedule"
    app.start(["--quiet", "beat", f"--schedule={schedule_path}", "--loglevel=WARNING"])
