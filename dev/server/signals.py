import signal
import sys


def install_exit_handlers() -> None:
    """Exit with status 0 and no traceback on SIGINT and SIGTERM.

    uvicorn and Celery replace these handlers once they run, so they cover the start-up, and the
    signal that uvicorn raises again after its shutdown.
    """
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
