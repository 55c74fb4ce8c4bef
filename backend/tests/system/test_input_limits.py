"""Each input is incomplete, so a refusal shows that the server did not wait to read all of it."""

import struct
import zlib
from contextlib import closing
from http.client import HTTPConnection

import pytest
from websockets import ConnectionClosed

from esen.routes.body_limit import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from esen.server import MAX_SOCKET_FRAME_BYTES
from tests.support.requests import post_attachment
from tests.support.server import TIMEOUT_SECONDS

BODY_LIMITS = [
    ("/requests", "application/json", MAX_JSON_BODY_BYTES),
    ("/attachments", "multipart/form-data; boundary=b", MAX_MULTIPART_BODY_BYTES),
]
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def post_partial_body(client, path, headers, partial_body=b""):
    url = client.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path)
        for name, value in (headers | {"Authorization": f"Bearer {client.token}"}).items():
            connection.putheader(name, value)
        connection.endheaders(partial_body)
        return connection.getresponse().status


def build_png_without_pixels(side):
    def build_chunk(content):
        return (
            struct.pack(">I", len(content) - 4) + content + struct.pack(">I", zlib.crc32(content))
        )

    header = b"IHDR" + struct.pack(">IIBBBBB", side, side, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + build_chunk(header) + build_chunk(b"IDAT")


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_oversized_content_length_is_refused_before_the_body(patient, path, content_type, limit):
    headers = {"Content-Type": content_type, "Content-Length": limit + 1}

    assert post_partial_body(patient, path, headers) == 413


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_chunked_body_is_refused_at_the_limit(patient, path, content_type, limit):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = b"%x\r\n%b\r\n" % (limit + 1, FILE_PART_HEADER.ljust(limit + 1))

    assert post_partial_body(patient, path, headers, chunk) == 413


def test_upload_without_a_session_is_refused_before_the_body(anonymous):
    headers = {"Content-Type": "multipart/form-data; boundary=b", "Content-Length": 1024}

    assert post_partial_body(anonymous, "/attachments", headers) == 401


def test_oversized_frame_is_refused_by_its_header(patient):
    masked_text_header = struct.pack(">BBQI", 0x81, 0xFF, MAX_SOCKET_FRAME_BYTES + 1, 0)
    with patient.open_socket() as socket:
        socket.connection.socket.sendall(masked_text_header)

        with pytest.raises(ConnectionClosed, match="1009"):
            socket.receive()


@pytest.mark.parametrize("side", [8001, 100_000])
def test_pixel_count_is_refused_by_the_image_header(patient, side):
    assert post_attachment(patient, build_png_without_pixels(side)).status_code == 413
