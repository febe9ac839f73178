"""Assembles a scene from the files in `artwork/` and rasterizes it. No user text enters the SVG."""

from functools import cache
from io import BytesIO
from pathlib import Path

import resvg_py
from PIL import Image

from evenkeel.ai.tagging.data_files import read_toml
from evenkeel.stories.generation.scene import Scene

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"
# The app crops this to 6:5 around the center, so settings keep their subject in y = 225 to 1125.
IMAGE_SIZE = (1080, 1350)


def render_scene(scene: Scene) -> Image.Image:
    png = resvg_py.svg_to_bytes(svg_string=build_scene_svg(scene), skip_system_fonts=True)
    return Image.open(BytesIO(png)).convert("RGB")


def build_scene_svg(scene: Scene) -> str:
    artwork_by_id = {"parts": "parts", "couple": f"couples/{scene.pose}"}
    for size, names in (("large", scene.large_motifs), ("small", scene.small_motifs)):
        for slot_number, name in enumerate(names, start=1):
            artwork_by_id[f"{size}-{slot_number}"] = f"motifs/{name}"
    definitions = "".join(
        f'<g id="{element_id}">{_read_svg_content(name)}</g>'
        for element_id, name in artwork_by_id.items()
    )
    width, height = IMAGE_SIZE
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {width} {height}" '
        'stroke-linecap="round" stroke-linejoin="round">'
        f"<style>{_build_style_sheet(scene.palette)}</style>"
        f"<defs>{definitions}</defs>"
        f"{_read_svg_content(f'settings/{scene.setting.name}')}"
        "</svg>"
    )


@cache
def _read_svg_content(name: str) -> str:
    """Return the markup inside the root element of `artwork/<name>.svg`."""
    markup = (ARTWORK_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8")
    return markup[markup.index(">") + 1 : markup.rindex("</svg>")]


@cache
def _build_style_sheet(palette_name: str) -> str:
    palette = read_toml(ARTWORK_DIRECTORY / "palettes.toml")[palette_name]
    color_rules = [
        f".{role} {{ fill: {color}; stop-color: {color} }} .{role}-stroke {{ stroke: {color} }}"
        for role, color in palette["colors"].items()
    ]
    hiding_rules = [f".{name} {{ display: none }}" for name in palette["hidden_classes"]]
    return "\n".join(color_rules + hiding_rules)
