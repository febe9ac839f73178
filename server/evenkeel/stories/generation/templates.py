"""The sentence templates in `wording/`, and the formatting of their values."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from evenkeel.ai.tagging import TaskIcon
from evenkeel.ai.tagging.data_files import read_toml
from evenkeel.stories.generation.rotation import select_for_week
from evenkeel.stories.generation.summary import WeekSummary

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")

_WORDING_DIRECTORY = Path(__file__).parent / "wording"
_NUMBER_WORDS = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


@dataclass(frozen=True)
class Topic:
    """Wording that is true of every task with one icon."""

    past_phrase: str
    titles: list[str]
    repetitions: list[str]


@cache
def load_topics() -> dict[TaskIcon, Topic]:
    tables = read_toml(_WORDING_DIRECTORY / "topics.toml")
    return {TaskIcon(icon): Topic(**table) for icon, table in tables.items()}


@cache
def _load_templates() -> dict[str, list[str]]:
    return read_toml(_WORDING_DIRECTORY / "sentences.toml")


def fill_template(summary: WeekSummary, key: str, **values: str) -> str:
    """Return this week's template of the list `key`, with `values` and both names filled in."""
    first_name, second_name = summary.short_names
    template = select_for_week(summary, key, _load_templates()[key])
    return template.format(names=f"{first_name} and {second_name}", **values)


def spell_number(number: int) -> str:
    return _NUMBER_WORDS[number] if number < len(_NUMBER_WORDS) else f"{number:,}"


def spell_frequency(count: int) -> str:
    return "twice" if count == 2 else f"{spell_number(count)} times"


def spell_duration(minutes: int) -> str:
    if minutes < 120:
        return "an hour" if minutes == 60 else f"{spell_number(minutes)} minutes"
    hours, remaining_minutes = divmod(minutes, 60)
    if remaining_minutes >= 45:
        return f"nearly {spell_number(hours + 1)} hours"
    return f"{'more than ' if remaining_minutes else ''}{spell_number(hours)} hours"
