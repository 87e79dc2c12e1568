"""Test settings: production's, with trial memberships and tasks that run inline."""

from dev.environment import load_environment

load_environment()

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

INITIAL_MEMBERSHIP_FACTORY = "dev.memberships.create_trial_membership"

CELERY_TASK_ALWAYS_EAGER = True
