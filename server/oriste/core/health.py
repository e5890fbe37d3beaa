import redis
from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, socket_timeout=1, socket_connect_timeout=1) as client:
            client.ping()
    except redis.RedisError:
        return False
    return True


@require_safe
def check_health(request: HttpRequest) -> JsonResponse:
    checks = {"database": is_database_reachable(), "redis": is_redis_reachable()}
    return JsonResponse(checks, status=200 if all(checks.values()) else 503)
