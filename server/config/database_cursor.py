from typing import Any

import psycopg

TIMESTAMP_OID = psycopg.adapters.types["timestamptz"].oid
TIMESTAMP_LOADER = psycopg.adapters.get_loader(TIMESTAMP_OID, psycopg.pq.Format.TEXT)


class DatabaseCursor(psycopg.ClientCursor[Any]):
    """Parses timestamps with psycopg's C loader. Django's loader is Python, and is a third of the cost of a row.

    The results are equal, because Django sets the time zone of each connection to UTC.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        assert TIMESTAMP_LOADER is not None
        self.adapters.register_loader(TIMESTAMP_OID, TIMESTAMP_LOADER)
