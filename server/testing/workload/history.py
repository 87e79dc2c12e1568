"""Generates history inside PostgreSQL, because a load test needs a million rows in seconds."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import connection

from common.clock import get_current_time

ENTRIES_PER_DAY = 24
LEARNING_EVENTS_PER_DAY = 3
COMMANDS_PER_DAY = 5

# Spreads `row_count` rows over the part of each UTC day that today has reached.
SLOTS = """
    FROM tablets_tablet AS tablet
    JOIN households_child AS child ON child.id = tablet.child_id
    JOIN households_household AS household ON household.id = child.household_id,
    generate_series(0, %(day_count)s::int - 1) AS day_index,
    generate_series(0, %(row_count)s::int - 1) AS row_index,
    LATERAL (
        SELECT %(day_start)s - day_index * interval '24 hours'
            + (%(now)s - %(day_start)s) * row_index / %(row_count)s::int AS at
    ) AS slot
    WHERE tablet.id = ANY(%(tablet_ids)s)
"""

INSERT_ENTRIES = """
    INSERT INTO activity_activityentry
        (id, child_id, sequence, kind, at, state, is_screen_on, details)
    SELECT gen_random_uuid(), child.id, row_index, 'warning', slot.at, 'headsUp', true,
        '{"warningKind": "headsUp", "minutes": 5}'
"""

INSERT_LEARNING_EVENTS = """
    INSERT INTO activity_learningevent (id, child_id, lesson_id, correct, completed_at)
    SELECT gen_random_uuid(), child.id, 'moon-phases', true, slot.at
"""

INSERT_COMMANDS = """
    INSERT INTO commands_command (
        id, child_id, tablet_id, sender_id, type, payload, status, failure_reason,
        created_at, delivered_at, completed_at
    )
    SELECT gen_random_uuid(), child.id, tablet.id, household.owner_id, 'resume', '{}', 'applied',
        '', slot.at, slot.at, slot.at
"""


def insert_history(tablet_ids: Collection[UUID], *, day_count: int) -> None:
    """Give each tablet's child the same amount of history on today and the preceding days."""
    now = get_current_time()
    parameters: dict[str, Any] = {
        "tablet_ids": list(tablet_ids),
        "day_count": day_count,
        "now": now,
        "day_start": now.replace(hour=0, minute=0, second=0, microsecond=0),
    }
    with connection.cursor() as cursor:
        for statement, row_count in (
            (INSERT_ENTRIES, ENTRIES_PER_DAY),
            (INSERT_LEARNING_EVENTS, LEARNING_EVENTS_PER_DAY),
            (INSERT_COMMANDS, COMMANDS_PER_DAY),
        ):
            cursor.execute(statement + SLOTS, {**parameters, "row_count": row_count})
