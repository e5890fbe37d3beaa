from datetime import UTC, datetime

from django.db import connection


def test_timestamp_is_read_in_utc():
    with connection.cursor() as cursor:
        cursor.execute("SELECT '2027-07-01 12:00:00.123456+03'::timestamptz")
        [instant] = cursor.fetchone()

    assert (instant, instant.tzinfo) == (datetime(2027, 7, 1, 9, 0, 0, 123456, tzinfo=UTC), UTC)
