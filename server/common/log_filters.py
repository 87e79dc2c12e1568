import logging
import re

TOKEN_PATH_PATTERN = re.compile(r"(/(?:invite|exports)/)\S+")


class PathTokenFilter(logging.Filter):
    """Redacts the token of an invite or export link from the path that Django logs."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg, record.args = TOKEN_PATH_PATTERN.sub(r"\1[redacted]", record.getMessage()), None
        return True
