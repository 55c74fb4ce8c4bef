"""Types an upload by its content and prepares it for storage. CPU-bound: call it in a thread."""

import io
from dataclasses import dataclass

import av
import pillow_heif
from PIL import Image, ImageOps, UnidentifiedImageError

from esen.errors import ErrorCode, PayloadTooLargeError, UnsupportedFileError
from esen.models.attachments import AttachmentKind

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
MAX_IMAGE_SIDE = 2560
JPEG_QUALITY = 88
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_AUDIO_SECONDS = 120
# A recorder that is stopped at the limit writes slightly more.
AUDIO_TOLERANCE_SECONDS = 1

pillow_heif.register_heif_opener()


@dataclass(frozen=True)
class Media:
    kind: AttachmentKind
    mime: str
    extension: str
    content: bytes
    duration_sec: int | None = None


def prepare_media(content: bytes) -> Media:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}")
    if content.startswith(b"%PDF-"):
        return Media(AttachmentKind.DOCUMENT, "application/pdf", ".pdf", content)
    try:
        return Media(AttachmentKind.IMAGE, "image/jpeg", ".jpg", _convert_to_jpeg(content))
    except UnidentifiedImageError:
        return _prepare_audio(content)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"image has more than {MAX_IMAGE_PIXELS} pixels") from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise UnsupportedFileError("image data is corrupt") from error


def _convert_to_jpeg(content: bytes) -> bytes:
    """Returns an upright JPEG without metadata."""
    with Image.open(io.BytesIO(content), formats=IMAGE_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
        upright = ImageOps.exif_transpose(source)
    if upright.mode == "I;16":
        # Exported X-rays are often 16-bit, which `convert` would clip to white.
        upright = upright.point(lambda level: level / 256)
    pixels = upright.convert("RGBA")
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _prepare_audio(content: bytes) -> Media:
    is_wav = content.startswith(b"RIFF")
    container_format, extension = ("wav", ".wav") if is_wav else ("mp4", ".m4a")
    duration_sec = _measure_audio(content, container_format)
    return Media(
        AttachmentKind.AUDIO, f"audio/{container_format}", extension, content, duration_sec
    )


def _measure_audio(content: bytes, container_format: str) -> int:
    """Returns the seconds up to the last packet; the header's duration is not trusted."""
    try:
        with av.open(io.BytesIO(content), mode="r", format=container_format) as container:
            if container.streams.video or len(container.streams.audio) != 1:
                raise UnsupportedFileError("file is not an audio-only container")
            packet_ends = (
                float((packet.pts + (packet.duration or 0)) * packet.time_base)
                for packet in container.demux(audio=0)
                if packet.pts is not None
            )
            seconds = max(packet_ends, default=0)
    except (av.FFmpegError, OSError) as error:
        raise UnsupportedFileError("file is not a supported image, PDF or audio") from error
    if seconds <= 0:
        raise UnsupportedFileError("audio has no samples")
    if seconds > MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS:
        message = f"audio lasts {seconds:.0f} seconds; the limit is {MAX_AUDIO_SECONDS}"
        raise PayloadTooLargeError(message, ErrorCode.AUDIO_TOO_LONG)
    return min(max(round(seconds), 1), MAX_AUDIO_SECONDS)
