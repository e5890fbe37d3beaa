from dev.environment import STAND_INS
from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

globals().update(STAND_INS.values())

# A persistent connection of a Channels thread would block dropping the test database.
DATABASES["default"]["CONN_MAX_AGE"] = 0
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
STAND_IN_DELAY_SEC = 0
