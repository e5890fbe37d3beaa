"""Production settings. Every value that differs between installations comes from the environment."""

from config.settings.accounts import *  # noqa: F403
from config.settings.api import *  # noqa: F403
from config.settings.backing_services import *  # noqa: F403
from config.settings.base import *  # noqa: F403
from config.settings.model_servers import *  # noqa: F403
from config.settings.sms import *  # noqa: F403
from config.settings.telephony import *  # noqa: F403
