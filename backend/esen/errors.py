from enum import StrEnum


class ErrorCode(StrEnum):
    """Stable identifiers that the app maps to the user's words."""

    INTERNAL_ERROR = "internal_error"
    INVALID_INPUT = "invalid_input"
    NOT_FOUND = "not_found"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    ACTION_NOT_ALLOWED = "action_not_allowed"

    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    MAIL_UNAVAILABLE = "mail_unavailable"
    INVITE_INVALID = "invite_invalid"
    CONSENT_REQUIRED = "consent_required"

    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_FILE = "unsupported_file"
    AUDIO_TOO_LONG = "audio_too_long"
    ATTACHMENT_UNAVAILABLE = "attachment_unavailable"
    LINK_EXPIRED = "link_expired"

    CENTRE_UNAVAILABLE = "centre_unavailable"
    CENTRE_LIMIT_REACHED = "centre_limit_reached"
    TOO_MANY_REQUESTS_ACTIVE = "too_many_requests_active"
    TOO_MANY_CENTRES = "too_many_centres"
    REQUEST_NOT_ACTIVE = "request_not_active"
    OFFER_EXISTS = "offer_exists"
    OFFER_NOT_ACTIVE = "offer_not_active"

    SERVICE_NOT_BOOKABLE = "service_not_bookable"
    SLOT_TAKEN = "slot_taken"
    APPOINTMENT_OVERLAP = "appointment_overlap"
    OFFER_ALREADY_BOOKED = "offer_already_booked"
    REVIEW_EXISTS = "review_exists"

    THREAD_BLOCKED = "thread_blocked"


class EsenError(Exception):
    """An expected failure. `message` is technical and never contains health text."""

    status_code = 500
    default_code = ErrorCode.INTERNAL_ERROR

    def __init__(
        self, message: str, code: ErrorCode | None = None, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields = fields


class ConfigurationError(EsenError):
    """The message names the setting or the command that fixes it."""


class UnauthorizedError(EsenError):
    status_code = 401
    default_code = ErrorCode.UNAUTHORIZED


class ForbiddenError(EsenError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(EsenError):
    """Also raised for a row that exists but is not visible to the caller."""

    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(EsenError):
    status_code = 409
    default_code = ErrorCode.ACTION_NOT_ALLOWED


class PayloadTooLargeError(EsenError):
    status_code = 413
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class UnsupportedFileError(EsenError):
    status_code = 415
    default_code = ErrorCode.UNSUPPORTED_FILE


class InvalidInputError(EsenError):
    status_code = 422
    default_code = ErrorCode.INVALID_INPUT


class RateLimitedError(EsenError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED


class ServiceUnavailableError(EsenError):
    status_code = 503
    default_code = ErrorCode.SERVICE_UNAVAILABLE
