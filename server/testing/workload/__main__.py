"""Seeds the benchmark database and prints what the load needs as JSON.

python -m testing.workload fleet HOUSEHOLD_COUNT
python -m testing.workload requests SAMPLE_COUNT
"""

import json
import sys
from dataclasses import asdict
from typing import Any

import django

django.setup()

from django.db import connection, transaction  # noqa: E402

from testing.workload.fleet import create_fleet  # noqa: E402
from testing.workload.operations import REQUEST_BUILDERS  # noqa: E402
from testing.workload.scenario import Scenario  # noqa: E402

SCALES = (1, 10)


def create_requests(sample_count: int) -> list[dict[str, Any]]:
    """Give each request its own household, because many of them can succeed only once."""
    return [
        {"operationId": operation_id, "scale": scale, **asdict(build_request(Scenario(scale)))}
        for operation_id, build_request in REQUEST_BUILDERS.items()
        for _ in range(sample_count)
        for scale in SCALES
    ]


def main(workload_name: str, count: str) -> None:
    with transaction.atomic():
        result = {"fleet": create_fleet, "requests": create_requests}[workload_name](int(count))
    with connection.cursor() as cursor:
        cursor.execute("VACUUM ANALYZE")
        cursor.execute("CHECKPOINT")
    json.dump(result, sys.stdout)


main(*sys.argv[1:])
