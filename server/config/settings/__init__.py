"""Production settings. A variable that is read without a default is required."""

from config.settings.api import *  # noqa: F403
from config.settings.core import *  # noqa: F403
from config.settings.services import *  # noqa: F403
