from argparse import ArgumentParser
from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

from dev.demo.account import load_demo_account
from dev.number_pool import fill_number_pool
from oriste.core.health import is_redis_reachable


def create_database(*, is_reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True, connect_timeout=5) as server:
        if is_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


class Command(BaseCommand):
    help = "Creates and migrates the database of DATABASE_URL, fills the number pool and loads the demo account once."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_redis_reachable():
            raise CommandError("Redis does not answer at REDIS_URL. Start it, or set REDIS_URL.")
        try:
            create_database(is_reset=options["reset"])
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from None
        call_command("migrate", verbosity=0)
        fill_number_pool()
        load_demo_account()
