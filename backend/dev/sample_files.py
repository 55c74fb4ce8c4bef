"""Generated files for the seed and the tests."""

import io
from typing import Any

import av
from PIL import Image, ImageDraw, ImageFilter

AUDIO_SAMPLE_RATE = 8000


def draw_dental_x_ray() -> Image.Image:
    image = Image.new("L", (900, 600), 24)
    canvas = ImageDraw.Draw(image)
    for index in range(7):
        left, curve = 70 + index * 110, abs(index - 3) ** 2 * 5
        for crown_top, root_tip in ((180 - curve, 50 - curve), (330 - curve, 560 - curve)):
            middle = crown_top + 55
            canvas.polygon([(left + 12, middle), (left + 88, middle), (left + 50, root_tip)], 130)
            canvas.rounded_rectangle((left, crown_top, left + 100, crown_top + 110), 34, 205)
            canvas.ellipse((left + 36, middle - 20, left + 64, middle + 20), 120)
    return image.filter(ImageFilter.GaussianBlur(4))


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_silent_m4a(seconds: int) -> bytes:
    output = io.BytesIO()
    with av.open(output, mode="w", format="mp4") as container:
        stream = container.add_stream("aac", rate=AUDIO_SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame("s16", "mono", AUDIO_SAMPLE_RATE * seconds)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = AUDIO_SAMPLE_RATE
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()
