import pytest

from evenkeel.stories.generation.typography import (
    load_font,
    replace_missing_glyphs,
    wrap_text,
    wrap_text_evenly,
)


@pytest.mark.parametrize("name", ["Élodie", "Nguyễn", "Łukasz", "<b>&amp;"])
def test_name_that_the_font_covers_is_unchanged(name):
    assert replace_missing_glyphs(f"Sam and {name}.", names=("Sam", name)) == f"Sam and {name}."


def test_emoji_in_a_name_is_removed():
    assert replace_missing_glyphs("Sam and Oli 🌻.", names=("Sam", "Oli 🌻")) == "Sam and Oli."


@pytest.mark.parametrize("name", ["Женя", "李明", "🌻"])
def test_name_that_the_font_lacks_becomes_the_color_of_its_figure(name):
    assert replace_missing_glyphs(f"Sam and {name}.", names=("Sam", name)) == "Sam and Peach."


def test_quoted_title_that_the_font_lacks_leaves_a_complete_sentence():
    text = replace_missing_glyphs("Sam checked off “洗碗.”", names=("Sam", "Alex"))
    assert text == "Sam checked off a task."


def test_lines_break_between_words():
    lines = wrap_text("laundry finally lost", font=load_font(size=32, weight=400), max_width=260)
    assert lines == ["laundry finally", "lost"]


def test_word_wider_than_a_line_is_split():
    font = load_font(size=32, weight=400)
    lines = wrap_text("W" * 50, font=font, max_width=400)
    assert "".join(lines) == "W" * 50
    assert max(map(font.getlength, lines)) <= 400


def test_even_wrapping_leaves_no_single_word_on_the_last_line():
    font = load_font(size=64, weight=600)
    lines = wrap_text_evenly("The week the kitchen hummed", font=font, max_width=936)
    assert lines == ["The week the", "kitchen hummed"]
