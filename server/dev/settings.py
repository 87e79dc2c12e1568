"""Development settings: a movable clock, trial memberships and the `/api/dev/` endpoints."""

from dev.environment import load_environment

load_environment()

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, LOGGING, RATE_LIMITS  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"

CLOCK = "dev.clock.get_offset_time"
INITIAL_MEMBERSHIP_FACTORY = "dev.memberships.create_trial_membership"
PURCHASE_VERIFIERS = dict.fromkeys(["apple", "google"], "dev.purchases.FakeVerifier")

LOGGING = {**LOGGING, "formatters": {"default": {"format": "%(levelname)s %(name)s %(message)s"}}}

# Every development client has the same address.
RATE_LIMITS = {
    scope: "1000/minute" if scope.endswith("_per_address") else rates
    for scope, rates in RATE_LIMITS.items()
}
