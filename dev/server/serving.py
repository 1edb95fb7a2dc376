import uvicorn

from dev.server.environment import HOST
from dev.server.signals import install_exit_handlers

SHUTDOWN_TIMEOUT_SECONDS = 3


def serve_application(import_path: str, port: int) -> None:
    """Serve the ASGI application at `import_path` until SIGINT or SIGTERM."""
    install_exit_handlers()
    uvicorn.run(
        import_path,
        host=HOST,
        port=port,
        lifespan="off",
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
