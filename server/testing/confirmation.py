from testing.clients import ApiClient
from testing.mail import get_latest_code


def request_confirmation(client: ApiClient) -> dict[str, str]:
    """Request a confirmation code and return the body that presents it."""
    client.post("/auth/confirmation-codes")
    return {"confirmationCode": get_latest_code()}
