"""Valid request bodies, with keyword overrides."""

from typing import Any
from uuid import uuid4

from schedules.models import Schedule
from schedules.serializers import ScheduleSerializer

Body = dict[str, Any]

DEVICE_INFO = {"platform": "android", "timeZone": "Europe/London"}
PIN = {"pinHash": "ab" * 32, "pinSalt": "cd" * 16}
START_INSTANT = "2027-06-16T12:00:00.000Z"


def build_schedule(**overrides: Any) -> Body:
    return {**ScheduleSerializer.serialize(Schedule(time_zone="Europe/London")), **overrides}


def build_household(**overrides: Any) -> Body:
    return {"id": str(uuid4()), "name": "The Larks", **overrides}


def build_child(**overrides: Any) -> Body:
    return {"id": str(uuid4()), "nickname": "Leo", "age": 5, "timeZone": "Asia/Tokyo", **overrides}


def build_command(command_type: str = "resume", **payload: Any) -> Body:
    return {"id": str(uuid4()), "type": command_type, "payload": payload}


def build_report(**overrides: Any) -> Body:
    return {"entries": [], "learningEvents": [], **overrides}


def build_session(**overrides: Any) -> Body:
    return {
        "sequence": 1_800_000_000_000,
        "state": "playing",
        "stateEndsAt": "2027-06-16T12:30:00.250Z",
        "adjustMinutes": 0,
        "updatedAt": START_INSTANT,
        "engineState": {"state": "playing", "timeRequest": None, "warnings": [1, 2.5]},
        **overrides,
    }


def build_status(authorisation: str = "granted", **overrides: Any) -> Body:
    protection = {
        "authorisation": authorisation,
        "notifications": "granted",
        "batteryExemption": "denied",
        "usageAccess": "notRequired",
    }
    return {"protection": protection, "isScreenOn": True, "timeZone": "Europe/London", **overrides}


def build_entry(**overrides: Any) -> Body:
    return {
        "id": str(uuid4()),
        "sequence": 1_800_000_000_000,
        "kind": "warning",
        "at": START_INSTANT,
        "state": "headsUp",
        "isScreenOn": True,
        "details": {"warningKind": "headsUp", "minutes": 5},
        **overrides,
    }


def build_learning_event(**overrides: Any) -> Body:
    return {
        "id": str(uuid4()),
        "lessonId": "moon-phases",
        "correct": False,
        "completedAt": START_INSTANT,
        **overrides,
    }
