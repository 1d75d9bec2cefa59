from django.db import connection


def acquire_transaction_lock(name: str) -> None:
    """Block until no other transaction holds the advisory lock `name`. Commit releases it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])


def release_connection() -> None:
    """Return this thread's connection to the pool. Call it before slow network I/O."""
    if not connection.in_atomic_block:
        connection.close()


def discard_broken_connections() -> None:
    """Check all idle connections. After a restart, each would otherwise fail one request."""
    if pool := getattr(connection, "pool", None):
        pool.check()
