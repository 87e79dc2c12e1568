"""One successful request for each operation of the OpenAPI file."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from accounts.models import CodePurpose
from accounts.tokens import issue_parent_token
from common.clock import get_current_time
from testing import bodies
from testing.workload.scenario import Scenario, build_email

USUAL_BATCH_SIZE = 10


@dataclass(frozen=True)
class ApiRequest:
    token: str
    method: str
    path: str
    body: dict[str, Any] | None = None


def build_week_request(scenario: Scenario) -> ApiRequest:
    now = get_current_time()
    query = urlencode({"from": (now - timedelta(days=7)).isoformat(), "to": now.isoformat()})
    return ApiRequest(scenario.owner_token, "GET", f"{scenario.child_path}/activity?{query}")


def build_report_request(scenario: Scenario) -> ApiRequest:
    body = bodies.build_report(
        session=bodies.build_session(),
        status=bodies.build_status(),
        entries=[bodies.build_entry() for _ in range(USUAL_BATCH_SIZE * scenario.scale)],
        learningEvents=[bodies.build_learning_event() for _ in range(scenario.scale)],
    )
    return ApiRequest(scenario.device_token, "POST", "/tablet/report", body)


def build_acknowledgement_request(scenario: Scenario) -> ApiRequest:
    items = [{"id": str(command.id), "status": "applied"} for command in scenario.pending_commands]
    body = {"acknowledgements": items}
    return ApiRequest(scenario.device_token, "POST", "/tablet/acknowledgements", body)


def build_sign_in_request(scenario: Scenario) -> ApiRequest:
    body = {"email": scenario.owner.email, "code": scenario.create_code(CodePurpose.SIGN_IN)}
    return ApiRequest("", "POST", "/auth/tokens", body)


def build_claim_request(scenario: Scenario) -> ApiRequest:
    code = scenario.create_pairing().code
    body = {"code": code, "childId": str(scenario.child.id), "replaceTablet": True}
    return ApiRequest(scenario.owner_token, "POST", "/pairings/claim", body)


def build_accept_request(scenario: Scenario) -> ApiRequest:
    invitee = scenario.create_invitee()
    body = {"token": invitee.email}
    return ApiRequest(issue_parent_token(invitee), "POST", "/invites/accept", body)


def build_leave_request(scenario: Scenario) -> ApiRequest:
    token = issue_parent_token(scenario.coparent.user)
    return ApiRequest(token, "POST", f"{scenario.household_path}/leave")


def build_purchase_request(scenario: Scenario) -> ApiRequest:
    body = {"store": "google", "proof": f"dev:monthly:active:{scenario.household.id}"}
    return ApiRequest(scenario.owner_token, "POST", f"{scenario.household_path}/purchases", body)


RequestBuilder = Callable[[Scenario], ApiRequest]
BodyBuilder = Callable[[Scenario], dict[str, Any] | None]


def define_request(
    token: str, method: str, path: str, build_body: BodyBuilder = lambda _: None
) -> RequestBuilder:
    """`token` and `path` are format strings over the attributes of a `Scenario`."""
    return lambda scenario: ApiRequest(
        token.format_map(vars(scenario)),
        method,
        path.format_map(vars(scenario)),
        build_body(scenario),
    )


OWNER = "{owner_token}"
TABLET = "{device_token}"
ANONYMOUS = ""
CHILD = "{child_path}"
HOUSEHOLD = "{household_path}"

REQUEST_BUILDERS: dict[str, RequestBuilder] = {
    "requestSignInCode": define_request(
        ANONYMOUS, "POST", "/auth/codes", lambda scenario: {"email": scenario.owner.email}
    ),
    "signIn": build_sign_in_request,
    "signOut": define_request(OWNER, "DELETE", "/auth/token"),
    "requestConfirmationCode": define_request(OWNER, "POST", "/auth/confirmation-codes"),
    "getAccount": define_request(OWNER, "GET", "/me"),
    "deleteAccount": define_request(OWNER, "POST", "/me/delete", Scenario.create_confirmation),
    "createHousehold": define_request(
        OWNER, "POST", "/households", lambda _: bodies.build_household()
    ),
    "updateHousehold": define_request(OWNER, "PATCH", HOUSEHOLD, lambda _: {"name": "Home"}),
    "deleteHousehold": define_request(
        OWNER, "POST", f"{HOUSEHOLD}/delete", Scenario.create_confirmation
    ),
    "createChild": define_request(
        OWNER, "POST", f"{HOUSEHOLD}/children", lambda _: bodies.build_child()
    ),
    "updateChild": define_request(OWNER, "PATCH", CHILD, lambda _: {"age": 8}),
    "deleteChild": define_request(OWNER, "POST", f"{CHILD}/delete", Scenario.create_confirmation),
    "getSchedule": define_request(OWNER, "GET", f"{CHILD}/schedule"),
    "updateSchedule": define_request(
        OWNER, "PUT", f"{CHILD}/schedule", lambda _: bodies.build_schedule(playMinutes=45)
    ),
    "setPin": define_request(OWNER, "PUT", f"{CHILD}/pin", lambda _: bodies.PIN),
    "resetPin": define_request(OWNER, "POST", f"{CHILD}/pin-reset", lambda _: bodies.PIN),
    "registerTablet": define_request(
        OWNER, "POST", f"{CHILD}/tablet", lambda _: {**bodies.DEVICE_INFO, "replaceTablet": True}
    ),
    "removeTablet": define_request(OWNER, "DELETE", f"{CHILD}/tablet"),
    "createPairing": define_request(ANONYMOUS, "POST", "/pairings", lambda _: bodies.DEVICE_INFO),
    "claimPairing": build_claim_request,
    "exchangePairing": define_request(
        ANONYMOUS,
        "POST",
        "/pairings/exchange",
        lambda scenario: {"secret": scenario.create_claimed_pairing().secret},
    ),
    "getTabletConfig": define_request(TABLET, "GET", "/tablet/config"),
    "setTabletMode": define_request(TABLET, "PUT", "/tablet/mode", lambda _: {"mode": "single"}),
    "sendTabletReport": build_report_request,
    "listPendingCommands": define_request(TABLET, "GET", "/tablet/commands"),
    "acknowledgeCommands": build_acknowledgement_request,
    "createCommand": define_request(
        OWNER, "POST", f"{CHILD}/commands", lambda _: bodies.build_command()
    ),
    "listCommands": define_request(OWNER, "GET", f"{CHILD}/commands"),
    "getDashboard": define_request(OWNER, "GET", f"{CHILD}/dashboard"),
    "getActivity": build_week_request,
    "getOverview": define_request(OWNER, "GET", f"{HOUSEHOLD}/overview"),
    "getFamily": define_request(OWNER, "GET", f"{HOUSEHOLD}/family"),
    "createInvite": define_request(
        OWNER, "POST", f"{HOUSEHOLD}/invites", lambda _: {"email": build_email()}
    ),
    "resendInvite": define_request(OWNER, "POST", "/invites/{invites[0].id}/resend"),
    "revokeInvite": define_request(OWNER, "DELETE", "/invites/{invites[0].id}"),
    "previewInvite": define_request(
        ANONYMOUS,
        "POST",
        "/invites/preview",
        lambda scenario: {"token": scenario.create_invite().email},
    ),
    "acceptInvite": build_accept_request,
    "removeMember": define_request(
        OWNER, "POST", "/members/{coparent.id}/remove", Scenario.create_confirmation
    ),
    "leaveHousehold": build_leave_request,
    "registerPurchase": build_purchase_request,
    "createExport": define_request(OWNER, "POST", f"{HOUSEHOLD}/exports"),
    "listExports": define_request(OWNER, "GET", f"{HOUSEHOLD}/exports"),
    "createExportLink": define_request(OWNER, "POST", "/exports/{exports[0].id}/link"),
}
