from django.db import connection


def release_connection() -> None:
    """Returns the request's connection to the pool before a slow step. An open transaction keeps it."""
    if not connection.in_atomic_block:
        connection.close()
