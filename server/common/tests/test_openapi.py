from io import StringIO

from django.conf import settings
from django.core.management import call_command


def test_committed_openapi_file_matches_the_code() -> None:
    output = StringIO()

    call_command("spectacular", validate=True, fail_on_warn=True, stdout=output)

    assert output.getvalue() == (settings.BASE_DIR / "openapi.yaml").read_text()
