import signal

import uvicorn

from dev.server.environment import HOST

SHUTDOWN_TIMEOUT_SECONDS = 3


def serve_application(import_path: str, port: int) -> None:
    """Serve the ASGI application at `import_path` until SIGINT or SIGTERM."""
    # uvicorn raises the signal again after its shutdown, and exits with 0 on KeyboardInterrupt.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    uvicorn.run(
        import_path,
        host=HOST,
        port=port,
        lifespan="off",
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
