from dev.environment import STAND_INS
from dev.settings import *  # noqa: F403

globals().update(STAND_INS.values())

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
STAND_IN_DELAY_SECONDS = 0
