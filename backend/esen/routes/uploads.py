"""Multipart uploads that are parsed after authentication and never written to disk."""

from dataclasses import dataclass
from typing import Any

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartParser

from esen.errors import InvalidInputError
from esen.routes.body_limit import MAX_MULTIPART_BODY_BYTES

# Starlette spools a larger part to a temporary file, in plaintext.
MultiPartParser.spool_max_size = MAX_MULTIPART_BODY_BYTES

# For `openapi_extra`: a declared `File` parameter would be parsed before authentication.
UPLOAD_REQUEST_BODY: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "fileName": {"type": "string"},
                    },
                }
            }
        },
    }
}


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes


async def read_upload(request: Request) -> Upload:
    async with request.form(max_files=1, max_fields=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("Multipart field file is missing", fields={"file": "missing"})
        return Upload(str(form.get("fileName") or file.filename or ""), await file.read())
