from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from esen.errors import ErrorCode
from esen.routes.error_handlers import create_error_response
from esen.schemas.base import ErrorResponse
from esen.services.media import MAX_FILE_BYTES

MAX_JSON_BODY_BYTES = 512 * 1024
MAX_MULTIPART_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024


class BodyLimitMiddleware:
    """Applies Starlette's limit by content type, and reports it in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        limit = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        if int(headers.get("content-length", 0)) > limit:
            message = f"Content-Length exceeds {limit} bytes"
            error = ErrorResponse(code=ErrorCode.PAYLOAD_TOO_LARGE, message=message)
            return await create_error_response(413, error)(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, limit)(scope, receive, send)
