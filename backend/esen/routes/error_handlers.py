import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from structlog.contextvars import get_contextvars

from esen.errors import ErrorCode, EsenError
from esen.schemas.base import ErrorResponse

HTTP_ERROR_CODES = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    return Response(error.model_dump_json(), status_code, headers, "application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(EsenError)
    async def handle_esen_error(_request: Request, error: EsenError) -> Response:
        if error.status_code >= 500:
            logger.error(error.message)
        return create_error_response(error.status_code, ErrorResponse.model_validate(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # FastAPI's default response echoes the input, which can be health text.
        details = {".".join(map(str, item["loc"][1:])): item for item in error.errors()}
        body = ErrorResponse(
            code=ErrorCode.INVALID_INPUT,
            message="; ".join(f"{path or 'body'}: {item['msg']}" for path, item in details.items()),
            fields={path: item["type"] for path, item in details.items()},
        )
        return create_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_INPUT)
        body = ErrorResponse(code=code, message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Unhandled server error")
        # Starlette sends this response from outside the middleware that adds the header.
        return create_error_response(500, body, {"X-Request-Id": get_contextvars()["request_id"]})
