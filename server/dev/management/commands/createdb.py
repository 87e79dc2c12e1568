from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database of DATABASE_URL if it does not exist."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        parameters = connection.get_connection_params()
        database_name = parameters["dbname"]
        try:
            server = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True)
        except psycopg.OperationalError as error:
            raise CommandError(f"Cannot connect to PostgreSQL: {error}") from error
        with server:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if server.execute(query, [database_name]).fetchone() is None:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
                self.stdout.write(f"Created database {database_name}")
