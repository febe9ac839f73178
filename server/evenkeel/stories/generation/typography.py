"""The share image's font, its character coverage and line wrapping."""

import re
import unicodedata
from functools import cache, lru_cache

import fontpkg  # type: ignore[import-untyped]
from PIL import ImageFont

# The colors of the two figures, which replace names in a script that the font lacks.
_FALLBACK_NAMES = ("Violet", "Peach")
_QUOTATION = re.compile(r"“(?P<content>[^”]*?)(?P<punctuation>[.,]?)”")
_UNASSIGNED_CHARACTER = "\U0010ffff"


@cache
def load_font(*, size: int, weight: int) -> ImageFont.FreeTypeFont:
    font = ImageFont.truetype(fontpkg.path("Fraunces"), size)
    optical_size, softness, wonkiness = 14, 0, 0
    font.set_variation_by_axes([optical_size, weight, softness, wonkiness])
    return font


def replace_missing_glyphs(text: str, *, names: tuple[str, str]) -> str:
    """Return `text` with only characters that the font has, and its sentences still complete."""
    fallback_by_name = dict(zip(names, _FALLBACK_NAMES, strict=True))
    # The longer name is first, because it may contain the other.
    for name in sorted(names, key=len, reverse=True):
        if not _is_legible(name):
            text = text.replace(name, fallback_by_name[name])
    text = _QUOTATION.sub(
        lambda match: (
            match[0] if _is_legible(match["content"]) else f"a task{match['punctuation']}"
        ),
        text,
    )
    text = "".join(filter(_has_glyph, unicodedata.normalize("NFKC", " ".join(text.split()))))
    return re.sub(r" +(?=[ .,:])", "", text).strip()


def wrap_text(text: str, *, font: ImageFont.FreeTypeFont, max_width: int) -> list[str]:
    """Return lines of at most `max_width` pixels. A word is split only if it is wider than that."""
    lines: list[str] = []
    for word in text.split():
        if lines and font.getlength(f"{lines[-1]} {word}") <= max_width:
            lines[-1] += f" {word}"
            continue
        lines.append("")
        for character in word:
            if font.getlength(lines[-1] + character) > max_width:
                lines.append("")
            lines[-1] += character
    return lines


def wrap_text_evenly(text: str, *, font: ImageFont.FreeTypeFont, max_width: int) -> list[str]:
    """Like `wrap_text`, but with narrower lines if that adds no line and splits no word."""
    lines = wrap_text(text, font=font, max_width=max_width)
    narrow_lines = wrap_text(text, font=font, max_width=max_width * 2 // 3)
    is_equivalent = len(narrow_lines) == len(lines) and " ".join(narrow_lines) == text
    return narrow_lines if is_equivalent else lines


def _is_legible(text: str) -> bool:
    letters = list(filter(str.isalnum, unicodedata.normalize("NFKC", text)))
    return bool(letters) and all(map(_has_glyph, letters))


def _has_glyph(character: str) -> bool:
    """Pillow has no coverage query, but it draws every missing character as the same box."""
    return _rasterize_character(character) != _rasterize_character(_UNASSIGNED_CHARACTER)


@lru_cache(maxsize=1024)
def _rasterize_character(character: str) -> bytes:
    # The basic layout engine maps one character to one glyph, without shaping.
    font = ImageFont.truetype(fontpkg.path("Fraunces"), 24, layout_engine=ImageFont.Layout.BASIC)
    return bytes(font.getmask(character))
