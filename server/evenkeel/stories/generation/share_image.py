"""Draws the picture for the share sheet: the scene above the story's title and text."""

from datetime import date

from PIL import Image, ImageDraw, ImageOps

from evenkeel.stories.generation.summary import WeekSummary
from evenkeel.stories.generation.text import StoryText
from evenkeel.stories.generation.typography import (
    load_font,
    replace_missing_glyphs,
    wrap_text,
    wrap_text_evenly,
)

_WIDTH = 1080
_MIN_HEIGHT = 1920
_MIN_SCENE_HEIGHT = 940
_MARGIN = 72
_CORNER_RADIUS = 56
_HEADER_HEIGHT = 120
_TITLE_LINE_HEIGHT = 76
_TITLE_GAP = 26
_BODY_LINE_HEIGHT = 49

_PANEL_COLOR = "#FBF9FD"
_TITLE_COLOR = "#221A33"
_BODY_COLOR = "#5D5570"
_BRAND_COLOR = "#6D3FE0"


def draw_share_image(
    *, scene_image: Image.Image, story_text: StoryText, summary: WeekSummary
) -> Image.Image:
    """Return a 9:16 picture, or a taller one if the text would cover the scene's subject."""
    label_font = load_font(size=28, weight=600)
    title_font = load_font(size=64, weight=600)
    body_font = load_font(size=32, weight=400)
    title = replace_missing_glyphs(story_text.title, names=summary.short_names)
    body = replace_missing_glyphs(story_text.text, names=summary.short_names)
    title_lines = wrap_text_evenly(title, font=title_font, max_width=_WIDTH - 2 * _MARGIN)
    body_lines = wrap_text(body, font=body_font, max_width=_WIDTH - 2 * _MARGIN)

    title_height = len(title_lines) * _TITLE_LINE_HEIGHT + _TITLE_GAP
    panel_height = _HEADER_HEIGHT + title_height + len(body_lines) * _BODY_LINE_HEIGHT + _MARGIN
    panel_top = max(_MIN_SCENE_HEIGHT, _MIN_HEIGHT - panel_height)

    image = Image.new("RGB", (_WIDTH, panel_top + panel_height), _PANEL_COLOR)
    # The scene continues behind the panel's corners, so the crop is centered slightly lower.
    scene_size = (_WIDTH, panel_top + _CORNER_RADIUS)
    image.paste(ImageOps.fit(scene_image, scene_size, centering=(0.5, 0.6)))
    image.paste(_PANEL_COLOR, (0, panel_top), _draw_panel_edge_mask())

    draw = ImageDraw.Draw(image)
    label_top = panel_top + 62
    dates = _format_week_range(summary.start_date, summary.end_date)
    draw.text((_MARGIN, label_top), dates, _BODY_COLOR, label_font)
    draw.text((_WIDTH - _MARGIN, label_top), "Evenkeel", _BRAND_COLOR, label_font, anchor="ra")

    title_top = panel_top + _HEADER_HEIGHT
    for index, line in enumerate(title_lines):
        draw.text((_MARGIN, title_top + index * _TITLE_LINE_HEIGHT), line, _TITLE_COLOR, title_font)
    body_top = title_top + title_height
    for index, line in enumerate(body_lines):
        draw.text((_MARGIN, body_top + index * _BODY_LINE_HEIGHT), line, _BODY_COLOR, body_font)
    return image


def _draw_panel_edge_mask() -> Image.Image:
    """Return the panel's rounded top edge. Pillow does not antialias shapes, so it is reduced."""
    scale = 4
    radius = _CORNER_RADIUS * scale
    mask = Image.new("L", (_WIDTH * scale, radius))
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, mask.width, 3 * radius), radius, fill=255)
    return mask.reduce(scale)


def _format_week_range(start_date: date, end_date: date) -> str:
    return f"{start_date:%b} {start_date.day} – {end_date:%b} {end_date.day}"
