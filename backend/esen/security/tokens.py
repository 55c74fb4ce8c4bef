from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from esen.errors import UnauthorizedError

ALGORITHM = "HS256"
AUDIENCE = "esen-app"


def encode_session_token(session_id: UUID, secret_key: str) -> str:
    """The token has no `exp` claim: the session row decides expiry and revocation."""
    return jwt.encode({"sub": str(session_id), "aud": AUDIENCE}, secret_key, ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_token(token: str, secret_key: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            secret_key,
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["sub"])
