"""PostgreSQL, Redis, Celery, mail, push and media storage."""

from typing import Any

from config.database_cursor import DatabaseCursor
from config.environment import env

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["cursor_factory"] = DatabaseCursor
if pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"]["OPTIONS"]["pool"] = {"min_size": 1, "max_size": pool_size}
else:
    DATABASES["default"].update(CONN_MAX_AGE=600, CONN_HEALTH_CHECKS=True)

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        # RedisChannelLayer drops idle sockets on redis-py 8 and opens one connection per phone.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 2, "socket_connect_timeout": 1}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
# Enqueuing fails fast when Redis is down; the periodic jobs then find the work in PostgreSQL.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 2}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
# Slow model requests have their own workers, so they never delay an SMS or a push.
CELERY_TASK_ROUTES = {"oriste.calls.summary_jobs.process_call_audio": {"queue": "summaries"}}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"

globals().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
EMAIL_TIMEOUT = 10

PUSH_BACKEND = "oriste.providers.push.GorushBackend"
PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL")
IOS_BUNDLE_ID = env.str("IOS_BUNDLE_ID", default="gr.oriste.app")

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"file_permissions_mode": 0o600, "directory_permissions_mode": 0o700},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL"),
            "access_key": env.str("S3_ACCESS_KEY"),
            "secret_key": env.str("S3_SECRET_KEY"),
            "region_name": env.str("S3_REGION", default=None),
            "file_overwrite": False,
            # The default, 0, keeps every opened file entirely in memory.
            "max_memory_size": 1024 * 1024,
        },
    }
else:
    MEDIA_ROOT = env.str("MEDIA_ROOT")
