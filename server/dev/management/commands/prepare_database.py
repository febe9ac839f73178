from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from psycopg import sql

from dev.demo.build import build_demo_couple, has_demo_account


class Command(BaseCommand):
    help = "Creates the database if it is absent, migrates it and adds the demo couple."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database first")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database(reset=options["reset"])
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/evenkeel "
                f"for a role that may create databases ({reason})."
            ) from error
        call_command("migrate", verbosity=0)
        if not has_demo_account():
            build_demo_couple()


def create_database(*, reset: bool) -> None:
    database: dict[str, Any] = settings.DATABASES["default"]
    name = sql.Identifier(database["NAME"])
    address = {
        key.lower(): database[key] for key in ("HOST", "PORT", "USER", "PASSWORD") if database[key]
    }
    with psycopg.connect(
        dbname="postgres", autocommit=True, connect_timeout=5, **address
    ) as server:
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        matches = server.execute("SELECT FROM pg_database WHERE datname = %s", [database["NAME"]])
        if matches.rowcount == 0:
            server.execute(sql.SQL("CREATE DATABASE {}").format(name))
