"""Draws the sample video, a wordless breathing pacer. Run: python -m dev.render_video"""

import math
from pathlib import Path

import av
from PIL import Image, ImageDraw, ImageFont

OUTPUT_PATH = Path(__file__).parent / "videos" / "slow-breathing.mp4"
WIDTH, HEIGHT = 640, 360
SUPERSAMPLING_FACTOR = 2
FRAME_RATE = 24
INHALE_SECONDS, EXHALE_SECONDS = 4, 6
CYCLE_COUNT = 6
RING_COLORS = ("#10365F", "#0670B8", "#5CC0F8")


def draw_frame(elapsed_seconds: float) -> Image.Image:
    cycle_index, cycle_seconds = divmod(elapsed_seconds, INHALE_SECONDS + EXHALE_SECONDS)
    if cycle_seconds < INHALE_SECONDS:
        fullness, count = cycle_seconds / INHALE_SECONDS, int(cycle_seconds) + 1
    else:
        exhale_seconds = cycle_seconds - INHALE_SECONDS
        fullness, count = 1 - exhale_seconds / EXHALE_SECONDS, int(exhale_seconds) + 1
    eased_fullness = (1 - math.cos(math.pi * fullness)) / 2

    size = (WIDTH * SUPERSAMPLING_FACTOR, HEIGHT * SUPERSAMPLING_FACTOR)
    image = Image.new("RGB", size, "#0B1B33")
    canvas = ImageDraw.Draw(image)
    centre = (size[0] / 2, size[1] / 2)
    for ring_index, color in enumerate(RING_COLORS):
        radius = (170 - 40 * ring_index) * (1 + 0.7 * eased_fullness)
        canvas.circle(centre, radius, fill=color)
    canvas.text(centre, str(count), fill="#06213A", font=ImageFont.load_default(110), anchor="mm")
    for dot_index in range(CYCLE_COUNT):
        dot_color = RING_COLORS[2] if dot_index <= cycle_index else RING_COLORS[0]
        canvas.circle((70 + 36 * dot_index, 70), 10, fill=dot_color)
    return image.reduce(SUPERSAMPLING_FACTOR)


def render_video() -> None:
    # faststart moves the index to the front, so playback starts before the download ends.
    with av.open(OUTPUT_PATH, "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("h264", FRAME_RATE, {"crf": "30"})
        encoder = stream.cctx
        encoder.width, encoder.height, encoder.pix_fmt = WIDTH, HEIGHT, "yuv420p"
        for frame_index in range(CYCLE_COUNT * (INHALE_SECONDS + EXHALE_SECONDS) * FRAME_RATE):
            frame = av.VideoFrame.from_image(draw_frame(frame_index / FRAME_RATE))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


if __name__ == "__main__":
    render_video()
