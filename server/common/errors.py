from enum import StrEnum

from rest_framework.exceptions import APIException


class ErrorCode(StrEnum):
    """Every error code of the API, with its HTTP status and its message for developers."""

    status_code: int
    message: str

    def __new__(cls, value: str, status_code: int, message: str) -> "ErrorCode":
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        member.message = message
        return member

    MALFORMED_REQUEST = "malformedRequest", 400, "The request is malformed."
    VALIDATION_FAILED = "validationFailed", 400, "One or more fields are invalid."
    INVALID_TOKEN = "invalidToken", 401, "The bearer token is missing, unknown or expired."
    DEVICE_REMOVED = "deviceRemoved", 401, "The tablet of this device token was removed."
    FORBIDDEN = "forbidden", 403, "This kind of token cannot call this endpoint."
    NOT_FOUND = "notFound", 404, "The resource does not exist."
    METHOD_NOT_ALLOWED = "methodNotAllowed", 405, "The endpoint does not support this method."
    ID_CONFLICT = "idConflict", 409, "The id belongs to another resource."
    BODY_TOO_LARGE = "bodyTooLarge", 413, "The request body exceeds the size limit."
    THROTTLED = "throttled", 429, "The rate limit was exceeded; see Retry-After."
    SERVER_ERROR = "serverError", 500, "The server failed to handle the request."
    SERVICE_UNAVAILABLE = "serviceUnavailable", 503, "A backing service is unavailable."

    CODE_INVALID = "codeInvalid", 400, "The one-time code is wrong or was already used."
    CODE_EXPIRED = "codeExpired", 400, "The one-time code has expired."
    CODE_ATTEMPTS_EXCEEDED = "codeAttemptsExceeded", 400, "The one-time code has no attempts left."
    FRESH_SIGN_IN_REQUIRED = "freshSignInRequired", 403, "The token is not from a recent sign-in."

    HOUSEHOLD_LIMIT_REACHED = "householdLimitReached", 409, "The user owns too many households."
    CHILD_LIMIT_REACHED = "childLimitReached", 409, "The household has too many children."
    REVISION_CONFLICT = "revisionConflict", 409, "The stored schedule has another revision."

    TABLET_EXISTS = "tabletExists", 409, "The child has a tablet; set replaceTablet to replace it."
    PAIRING_CODE_INVALID = "pairingCodeInvalid", 400, "The pairing code is unknown."
    PAIRING_CODE_EXPIRED = "pairingCodeExpired", 400, "The pairing code has expired."
    PAIRING_CODE_USED = "pairingCodeUsed", 400, "The pairing code was already claimed."

    TABLET_NOT_PAIRED = "tabletNotPaired", 409, "The child has no tablet in paired mode."
    COMMAND_LIMIT_REACHED = "commandLimitReached", 409, "The tablet has too many pending commands."

    MEMBERSHIP_REQUIRED = "membershipRequired", 403, "The household has no active membership."
    STORE_NOT_CONFIGURED = "storeNotConfigured", 501, "The server has no credentials for the store."
    STORE_UNAVAILABLE = "storeUnavailable", 503, "The store's API request failed; retry later."
    PURCHASE_INVALID = "purchaseInvalid", 400, "The store did not verify the proof."
    PURCHASE_BELONGS_TO_OTHER_HOUSEHOLD = (
        "purchaseBelongsToOtherHousehold",
        409,
        "The purchase is bound to another household.",
    )

    OWNER_ONLY = "ownerOnly", 403, "Only the household's owner can call this endpoint."
    OWNER_CANNOT_LEAVE = "ownerCannotLeave", 409, "The owner cannot leave or be removed."
    HOUSEHOLD_FULL = "householdFull", 409, "The household has reached its member limit."
    ALREADY_MEMBER = "alreadyMember", 409, "The address belongs to a member of the household."
    ALREADY_INVITED = "alreadyInvited", 409, "The address has a pending invite."
    INVITE_INVALID = "inviteInvalid", 400, "The invite token is unknown or was rotated."
    INVITE_EXPIRED = "inviteExpired", 400, "The invite has expired."
    INVITE_REVOKED = "inviteRevoked", 400, "The invite was revoked."
    INVITE_USED = "inviteUsed", 400, "The invite was already accepted."
    INVITE_EMAIL_MISMATCH = "inviteEmailMismatch", 403, "The invite is for another address."

    EXPORT_NOT_READY = "exportNotReady", 409, "The export is pending or has failed."


class ApiError(APIException):
    """An error that reaches the client as `{code, message}`."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code.message, code)
        self.code = code
        self.status_code = code.status_code
