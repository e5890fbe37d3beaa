import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Only web processes pool connections: Celery would close a pool after every job.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")
django.setup(set_prefix=False)

# These modules import models, which requires django.setup().
from oriste.core.asgi_handler import SyncViewsHandler  # noqa: E402
from oriste.core.body_limit import limit_body_size  # noqa: E402
from oriste.sync.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": limit_body_size(SyncViewsHandler()),
        "websocket": URLRouter([path("ws", EventConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)

# A full garbage collection would traverse every imported module, and stall the request that triggers it.
import_module(settings.ROOT_URLCONF)
gc.collect()
gc.freeze()
