"""Creates the database that the settings name, and explains a failed connection in one line."""

import getpass

import psycopg
from django.conf import settings
from psycopg import sql


class DatabaseSetupError(Exception):
    """Its message names the fix."""


def create_database(*, drop_existing: bool = False) -> None:
    config = settings.DATABASES["default"]
    name = sql.Identifier(config["NAME"])
    try:
        with psycopg.connect(
            dbname="postgres",
            user=config["USER"] or None,
            password=config["PASSWORD"] or None,
            host=config["HOST"] or None,
            port=config["PORT"] or None,
            connect_timeout=5,
            autocommit=True,
        ) as connection:
            if drop_existing:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
            lookup = connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [config["NAME"]]
            )
            if lookup.rowcount == 0:
                connection.execute(
                    sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name)
                )
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        role = config["USER"] or getpass.getuser()
        raise DatabaseSetupError(describe_fix(str(error), role)) from error


def describe_fix(error_message: str, role: str) -> str:
    if "permission denied" in error_message:
        return (
            f"PostgreSQL role {role} cannot create databases. "
            f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )
    if "does not exist" in error_message:
        return f"PostgreSQL has no role {role}. Run: sudo -u postgres createuser --createdb {role}"
    if "password" in error_message or "authentication" in error_message:
        return f"PostgreSQL refused role {role}. Fix its name or password in DATABASE_URL in .env."
    return "PostgreSQL is not reachable. Start it, or set DATABASE_URL in .env to its address."
