"""The export file: one JSON object. Serializers list each field, so no secret is included."""

import json
from typing import IO, Any

from django.db import transaction
from django.db.models import QuerySet

from activity.models import ActivityEntry, LearningEvent
from commands.models import Command
from commands.serializers import CommandSerializer
from common.serializers import ApiSerializer
from family.serializers import MemberSerializer
from households.models import Household
from households.selectors import list_children
from privacy.serializers import (
    ExportedChildSerializer,
    ExportedEntrySerializer,
    ExportedHouseholdSerializer,
    ExportedLearningEventSerializer,
    ExportedPurchaseSerializer,
)


@transaction.atomic
def write_export(household: Household, file: IO[bytes]) -> None:
    """Write one row at a time, so that memory use does not grow with the history.

    Behind PgBouncer in transaction mode, a server-side cursor works only inside a transaction.
    """
    file.write(f'{{\n"household": {encode_row(ExportedHouseholdSerializer(), household)}'.encode())
    for key, serializer, rows in list_sections(household):
        file.write(f',\n"{key}": ['.encode())
        for index, row in enumerate(rows.iterator()):
            separator = ",\n" if index else "\n"
            file.write((separator + encode_row(serializer, row)).encode())
        file.write(b"]")
    file.write(b"\n}\n")


def list_sections(household: Household) -> list[tuple[str, ApiSerializer, QuerySet[Any]]]:
    members = household.members.select_related("user")
    purchases = household.purchases.filter(is_replaced=False)
    children = list_children().filter(household=household).select_related("tablet__session")
    entries = ActivityEntry.objects.filter(child__household=household)
    events = LearningEvent.objects.filter(child__household=household)
    commands = Command.objects.filter(child__household=household).select_related("sender")
    return [
        ("members", MemberSerializer(), members.order_by("joined_at")),
        ("purchases", ExportedPurchaseSerializer(), purchases.order_by("expires_at")),
        ("children", ExportedChildSerializer(), children),
        ("activityEntries", ExportedEntrySerializer(), entries.order_by("at", "sequence")),
        ("learningEvents", ExportedLearningEventSerializer(), events.order_by("completed_at")),
        ("commands", CommandSerializer(), commands.order_by("created_at")),
    ]


def encode_row(serializer: ApiSerializer, row: object) -> str:
    return json.dumps(serializer.to_representation(row), ensure_ascii=False, indent=2)
