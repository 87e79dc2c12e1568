import json
import math
import re
from dataclasses import dataclass
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

MAX_ENGINE_STATE_BYTES = 16 * 1024
MAX_ENGINE_STATE_DEPTH = 16

# PostgreSQL's jsonb rejects NUL and unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def is_storable_json(value: Any, remaining_depth: int) -> bool:
    if isinstance(value, dict):
        value = [*value.keys(), *value.values()]
    if isinstance(value, list):
        return remaining_depth > 0 and all(
            is_storable_json(item, remaining_depth - 1) for item in value
        )
    if isinstance(value, float):
        return math.isfinite(value)
    return not (isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value))


@extend_schema_field({"type": "object", "additionalProperties": {}})
class EngineStateField(serializers.JSONField):
    """A JSON object of limited size that the server does not interpret."""

    default_error_messages = {"max_length": "The object exceeds {max_length} bytes."}

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, dict) or not is_storable_json(data, MAX_ENGINE_STATE_DEPTH):
            self.fail("invalid")
        if len(json.dumps(data, separators=(",", ":"))) > MAX_ENGINE_STATE_BYTES:
            self.fail("max_length", max_length=MAX_ENGINE_STATE_BYTES)
        return data


@dataclass(frozen=True)
class Batch:
    valid_items: list[dict[str, Any]]
    rejected_ids: list[str]

    def __len__(self) -> int:
        return len(self.valid_items) + len(self.rejected_ids)


class BatchField(serializers.ListField):
    """A list in which an invalid item is rejected alone, so that it cannot block an outbox."""

    def run_child_validation(self, data: list[Any]) -> Any:
        # Checks the length first, so that an oversized batch costs nothing to reject.
        self.run_validators(data)
        batch = Batch(valid_items=[], rejected_ids=[])
        for item in data:
            try:
                batch.valid_items.append(self.child.run_validation(item))
            except serializers.ValidationError:
                item_id = item.get("id") if isinstance(item, dict) else None
                if isinstance(item_id, str) and item_id.isascii():
                    batch.rejected_ids.append(item_id)
        return batch
