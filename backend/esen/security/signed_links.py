from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, URLSafeTimedSerializer

from esen.errors import ErrorCode, ForbiddenError

LINK_LIFETIME = timedelta(minutes=5)


def sign_attachment_id(attachment_id: UUID, secret_key: str) -> str:
    return _create_serializer(secret_key).dumps(str(attachment_id))


def read_signed_attachment_id(signature: str, secret_key: str) -> UUID:
    try:
        return UUID(_create_serializer(secret_key).loads(signature, max_age=LINK_LIFETIME.seconds))
    except BadSignature as error:
        raise ForbiddenError("signature is invalid or expired", ErrorCode.LINK_EXPIRED) from error


def _create_serializer(secret_key: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(secret_key, salt="attachment-link")
