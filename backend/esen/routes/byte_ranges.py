import re

from fastapi import Response

RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,18})?-([0-9]{1,18})?")


def create_range_response(
    content: bytes, range_header: str | None, media_type: str, headers: dict[str, str]
) -> Response:
    """Serves one byte range. Any other Range header is ignored, as RFC 9110 allows."""
    headers = headers | {"Accept-Ranges": "bytes"}
    match = RANGE_PATTERN.fullmatch(range_header or "")
    if match is None or match.groups() == (None, None):
        return Response(content, 200, headers, media_type)
    size = len(content)
    first, last = match.groups()
    if first is None:
        start, end = max(size - int(last), 0), size - 1
    else:
        start, end = int(first), min(int(last or size), size - 1)
    if start > end:
        return Response(status_code=416, headers=headers | {"Content-Range": f"bytes */{size}"})
    headers["Content-Range"] = f"bytes {start}-{end}/{size}"
    return Response(content[start : end + 1], 206, headers, media_type)
