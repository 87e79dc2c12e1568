from django.db import transaction

from accounts.codes import consume_code, reset_code
from accounts.models import CodePurpose, User
from accounts.tasks import send_code_email
from accounts.tokens import issue_parent_token
from common.rate_limits import enforce_rate_limit


def request_code(*, email: str, purpose: CodePurpose, client_address: str) -> None:
    """E-mail a new code. The work is the same whether or not `email` has an account."""
    enforce_rate_limit("code_request_per_address", client_address)
    enforce_rate_limit("code_request_per_email", f"{purpose}:{email}")
    record = reset_code(email=email, purpose=purpose)
    transaction.on_commit(lambda: send_code_email.delay(record.pk, record.expires_at))


def sign_in(*, email: str, code: str, client_address: str) -> tuple[User, str]:
    """Return the user, created on the first sign-in, and a new parent token."""
    enforce_rate_limit("sign_in_per_address", client_address)
    consume_code(email=email, purpose=CodePurpose.SIGN_IN, code=code)
    user, _ = User.objects.get_or_create(email=email)
    return user, issue_parent_token(user)
