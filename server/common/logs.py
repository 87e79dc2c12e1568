"""Log formatting. Libraries quote paths, recipients and rows in their errors, so it redacts."""

import json
import logging
import re
from datetime import UTC, datetime

SENSITIVE_PATTERNS = (
    # The token of an invite link, an export link or a Google purchase.
    r"(?:(?<=/invite/)|(?<=/exports/)|(?<=/tokens/))\S+",
    # A bearer token.
    r"\b(?:parent|device)_[\w.-]{40,}",
    # An e-mail address. The bound keeps the search linear in a long request path.
    r"[^\s@<>(){}]{1,64}@[^\s@<>(){}]+",
    # The row or value that PostgreSQL quotes.
    r"(?:(?<=DETAIL:)|(?<=CONTEXT:)).+",
)
SENSITIVE_TEXT = re.compile("|".join(SENSITIVE_PATTERNS))


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub("[redacted]", text)


class JsonFormatter(logging.Formatter):
    """Writes one JSON object per record. It omits `extra`, where Celery puts task arguments."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_text(record.getMessage()),
        }
        if record.exc_info:
            entry["exception"] = redact_text(self.formatException(record.exc_info))
        return json.dumps(entry)
