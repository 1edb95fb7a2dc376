"""Creates and migrates the database at DATABASE_URL, and loads the demo plant once."""

import argparse
import shutil
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql

from dev.server.environment import start_clock
from dev.server.settings import STATE_DIRECTORY

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_server() -> psycopg.Connection:
    """Connect to the server's maintenance database, or exit with a one-line message."""
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {format_database_address()} ({cause}). Start it,"
            " or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE."
        )


def format_database_address() -> str:
    """Return DATABASE_URL without its password and options."""
    database = connection.settings_dict
    user = f"{database['USER']}@" if database["USER"] else ""
    port = f":{database['PORT']}" if database["PORT"] else ""
    return f"postgres://{user}{database['HOST']}{port}/{database['NAME']}"


def create_database(*, drop_existing: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_server() as server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            shutil.rmtree(STATE_DIRECTORY, ignore_errors=True)
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    start_clock()
    django.setup()
    create_database(drop_existing=arguments.reset)
    call_command("migrate", verbosity=0)

    # Models can be imported only after `django.setup()`.
    from dev.demo.loader import load_demo_once

    load_demo_once()


if __name__ == "__main__":
    main()
