"""Pictures of a leaking water heater for the demo data."""

import math
from collections.abc import Callable
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFilter

SIZE = (1200, 1200)
Box = tuple[int, int, int, int]


def draw_fault_pictures() -> list["ContentFile[bytes]"]:
    return [
        render_scene(draw_heater, "#B9C7CF"),
        render_scene(draw_valve, "#CDBFA9"),
        render_scene(draw_gauge, "#A9C2B8"),
    ]


def render_scene(draw_subject: Callable[[ImageDraw.ImageDraw], None], wall_color: str) -> "ContentFile[bytes]":
    image = Image.new("RGB", SIZE, wall_color)
    canvas = ImageDraw.Draw(image, "RGBA")
    for offset in range(100, SIZE[0], 250):
        canvas.line([(offset, 0), (offset, SIZE[1])], "#FFFFFF70", 8)
        canvas.line([(0, offset), (SIZE[0], offset)], "#FFFFFF70", 8)
    draw_subject(canvas)
    vignette = Image.radial_gradient("L").resize(SIZE).point(lambda level: level // 3)
    image.paste("black", mask=vignette)
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.2)).save(output, "JPEG")
    return ContentFile(output.getvalue())


def draw_cylinder(canvas: ImageDraw.ImageDraw, box: Box, color: tuple[int, int, int], radius: int = 0) -> None:
    """Draws an upright cylinder that is lit from the left."""
    left, top, right, bottom = box
    canvas.rounded_rectangle((left + 22, top + 18, right + 22, bottom + 18), radius, "#00000030")
    step_count = 24
    for step in range(step_count):
        progress = step / step_count
        inset = (right - left) * progress
        shade = tuple(round(channel * (0.62 + 0.38 * math.sqrt(progress))) for channel in color)
        canvas.rounded_rectangle((left + inset * 0.3, top, right - inset * 0.6, bottom), radius, shade)


def draw_drops(canvas: ImageDraw.ImageDraw, x: int, top: int) -> None:
    for y in range(top, SIZE[1], 130):
        canvas.polygon([(x, y - 44), (x - 19, y - 6), (x + 19, y - 6)], "#4C9BE8")
        canvas.ellipse((x - 21, y - 20, x + 21, y + 22), "#4C9BE8")


def draw_heater(canvas: ImageDraw.ImageDraw) -> None:
    draw_cylinder(canvas, (450, 780, 500, 1200), (214, 92, 76))
    draw_cylinder(canvas, (700, 780, 750, 1200), (86, 140, 220))
    draw_cylinder(canvas, (330, 90, 870, 850), (252, 252, 248), radius=110)
    canvas.ellipse((535, 290, 665, 420), "white", "#555C66", 10)
    canvas.line([(600, 355), (636, 320)], "#C41C22", 9)
    canvas.ellipse((520, 760, 680, 850), "#9A5B2C90")
    draw_drops(canvas, 600, 930)


def draw_valve(canvas: ImageDraw.ImageDraw) -> None:
    draw_cylinder(canvas, (440, 0, 580, 1200), (226, 142, 92))
    draw_cylinder(canvas, (400, 370, 620, 700), (232, 196, 104), radius=30)
    for top in (320, 660):
        draw_cylinder(canvas, (375, top, 645, top + 90), (214, 218, 222), radius=12)
    canvas.rounded_rectangle((490, 490, 1020, 575), 40, "#C8322B")
    canvas.ellipse((465, 485, 560, 580), "#D6DADE", "#555C66", 6)
    draw_drops(canvas, 635, 830)


def draw_gauge(canvas: ImageDraw.ImageDraw) -> None:
    draw_cylinder(canvas, (540, 800, 660, 1200), (232, 196, 104))
    canvas.ellipse((260, 200, 940, 880), "#FAFAF6", "#3A3F47", 40)
    canvas.arc((340, 280, 860, 800), -18, 45, "#C41C22", 36)
    for degrees in range(135, 406, 27):
        canvas.line([get_dial_point(degrees, 215), get_dial_point(degrees, 275)], "#3A3F47", 10)
    canvas.line([get_dial_point(185, 50), get_dial_point(5, 235)], "#111318", 16)
    canvas.ellipse((568, 508, 632, 572), "#111318")


def get_dial_point(degrees: int, radius: int) -> tuple[float, float]:
    return 600 + radius * math.cos(math.radians(degrees)), 540 + radius * math.sin(math.radians(degrees))
