import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Only web processes pool connections: Celery would close a pool after every job.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")
django_application = get_asgi_application()

# These modules import models, which requires the app registry that get_asgi_application() loads.
from oriste.core.body_limit import limit_body_size  # noqa: E402
from oriste.sync.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": limit_body_size(django_application),
        "websocket": URLRouter([path("ws", EventConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)
