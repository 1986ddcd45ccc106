"""Draws demo photos: a flat sprig in front of blurred foliage."""

import cmath
import math
from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

CANVAS_SIZE = (1280, 960)
PHOTO_SIZE = (640, 480)
LEAF_PAIR_COUNT = 5
BACKGROUND_COLORS = ["#2C4A2A", "#5A4630", "#3D4A22", "#1F403C", "#352F27"]


@dataclass(frozen=True)
class PlantAppearance:
    leaf_color: str
    leaf_width_ratio: float
    flower_color: str | None = None


def to_points(positions: list[complex]) -> list[tuple[float, float]]:
    return [(position.real, position.imag) for position in positions]


def draw_leaf(
    canvas: ImageDraw.ImageDraw, base: complex, axis: complex, appearance: PlantAppearance
) -> None:
    """Draw a leaf from `base` to `base + axis`. Positions are complex numbers, x + yj."""
    edge = [
        complex(step / 20, appearance.leaf_width_ratio * math.sin(math.pi * (step / 20) ** 0.8))
        for step in range(21)
    ]
    outline = edge + [point.conjugate() for point in reversed(edge)]
    canvas.polygon(to_points([base + axis * point for point in outline]), appearance.leaf_color)
    veins = [(0, 0.88)] + [
        (start, complex(start + 0.13, side * appearance.leaf_width_ratio * 0.55))
        for start in (0.18, 0.36, 0.54)
        for side in (-1, 1)
    ]
    for start, end in veins:
        canvas.line(to_points([base + axis * start, base + axis * end]), "#27492B", 3)


def draw_sprig(
    canvas: ImageDraw.ImageDraw, base: complex, stem: complex, appearance: PlantAppearance
) -> None:
    canvas.line(to_points([base, base + stem]), appearance.leaf_color, 10)
    for index in range(LEAF_PAIR_COUNT * 2):
        progress = (index + 1) / (LEAF_PAIR_COUNT * 2 + 1)
        rotation = cmath.rect(0.42 - 0.18 * progress, 0.9 if index % 2 else -0.9)
        draw_leaf(canvas, base + stem * progress, stem * rotation, appearance)
    draw_leaf(canvas, base + stem, stem * 0.25, appearance)
    if appearance.flower_color:
        for offset in (1.02 + 0.1j, 0.94 + 0.17j, 1.06 + 0.2j, 0.99 - 0.11j):
            center = base + stem * offset
            canvas.circle((center.real, center.imag), 26, appearance.flower_color)


def draw_plant_photo(appearance: PlantAppearance, seed: str) -> bytes:
    random = Random(seed)
    width, height = CANVAS_SIZE
    image = Image.new("RGB", CANVAS_SIZE, random.choice(BACKGROUND_COLORS))
    foliage = PlantAppearance("#47703C", appearance.leaf_width_ratio)
    for position in (0.12, 0.88, 0.68):
        stem = cmath.rect(random.uniform(500, 800), -math.pi / 2 + random.uniform(-0.4, 0.4))
        draw_sprig(ImageDraw.Draw(image), complex(width * position, height + 40), stem, foliage)
    image = image.filter(ImageFilter.BoxBlur(7))
    stem = cmath.rect(720, -math.pi / 2 + random.uniform(-0.25, 0.25))
    draw_sprig(ImageDraw.Draw(image), complex(width * 0.48, height + 20), stem, appearance)

    output = BytesIO()
    image.resize(PHOTO_SIZE, Image.Resampling.BOX).save(output, "JPEG", quality=88)
    return output.getvalue()
