"""The HTTP API and the socket: limits, DRF and the OpenAPI file."""

import re

from django.core.exceptions import ImproperlyConfigured

from config.settings.core import NUM_PROXIES, env

RATE_PATTERN = re.compile(r"\s*\d+\s*/(second|minute|hour|day)\s*")


def read_rates(variable: str, default_rates: str) -> str:
    rates: str = env.str(variable, default=default_rates)
    if not all(RATE_PATTERN.fullmatch(rate) for rate in rates.split(",")):
        raise ImproperlyConfigured(
            f"{variable} must be a comma-separated list of COUNT/PERIOD, "
            f"where PERIOD is second, minute, hour or day; got {rates!r}"
        )
    return rates


DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# Each API process runs this many requests at a time; see common/admission.py.
REQUEST_SLOT_COUNT = 4
REQUEST_SLOT_TIMEOUT_SECONDS = 0.5
REQUEST_QUEUE_TIMEOUT_SECONDS = 5.0

# An activity reply has at most this many entries, and as many learning events.
MAX_ACTIVITY_ROW_COUNT = 10_000

SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 5.0
SOCKET_KEEPALIVE_INTERVAL_SECONDS = 10.0

# Each value is a comma-separated list of COUNT/PERIOD. RATE_LIMIT_<SCOPE> overrides it.
RATE_LIMITS = {
    scope: read_rates(f"RATE_LIMIT_{scope.upper()}", default_rates)
    for scope, default_rates in {
        "code_request_per_address": "30/hour",
        "code_request_per_email": "5/hour,20/day",
        "sign_in_per_address": "60/hour",
        "pairing_per_address": "60/hour",
        "pairing_exchange_per_address": "3000/minute",
        "pairing_claim_per_address": "60/hour",
        "pairing_claim_per_user": "20/hour,60/day",
        "confirmation_per_address": "60/hour",
        "invite_per_address": "60/hour",
        "invite_per_user": "20/hour,40/day",
        "invite_per_email": "5/hour,10/day",
        "invite_token_per_address": "120/hour",
        "link_page_per_address": "120/minute",
        "purchase_per_user": "60/hour",
        "export_per_household": "5/hour,10/day",
        "write_per_tablet": "3000/hour",
        "write_per_user": "1000/hour",
    }.items()
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["access.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["access.permissions.IsParent"],
    "DEFAULT_THROTTLE_CLASSES": ["access.throttling.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lullwing API",
    "DESCRIPTION": "Conventions, limits and the socket protocol are in docs/api.md.",
    "VERSION": "1",
    "SERVE_URLCONF": "config.urls",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "APPEND_COMPONENTS": {
        "responses": {
            "Error": {
                "description": "Error",
                "content": {
                    "application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}
                },
            }
        }
    },
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "AcknowledgementStatus": "commands.serializers.ACKNOWLEDGEMENT_STATUSES",
        "ActivityKind": "activity.models.ActivityKind",
        "ActivityTarget": "activity.serializers.ACTIVITY_TARGETS",
        "ActivityType": "schedules.models.ActivityType",
        "BedtimeStep": "schedules.models.BedtimeStep",
        "CommandFailureReason": "commands.models.FailureReason",
        "CommandStatus": "commands.models.CommandStatus",
        "CommandTarget": "commands.serializers.COMMAND_TARGETS",
        "CommandType": "commands.models.CommandType",
        "ErrorCode": "common.openapi.ERROR_CODES",
        "ExportStatus": "privacy.models.ExportStatus",
        "InviteStatus": "family.models.InviteStatus",
        "MembershipPlan": "memberships.models.Plan",
        "MembershipStatus": "memberships.models.MembershipStatus",
        "NextActivityCard": "schedules.models.NextActivityCard",
        "PairingStatus": "tablets.models.PairingStatus",
        "PermissionStatus": "tablets.models.PermissionStatus",
        "Platform": "tablets.models.Platform",
        "Role": "households.models.Role",
        "SessionState": "activity.models.SessionState",
        "SingleMode": "tablets.serializers.SELECTABLE_MODES",
        "Store": "purchases.models.Store",
        "TabletMode": "tablets.models.TabletMode",
        "TimeRequestStatus": "activity.serializers.TIME_REQUEST_STATUSES",
        "WarningKind": "activity.serializers.WARNING_KINDS",
    },
}
