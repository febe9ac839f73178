"""Maps a date to a question. `data/<mood>.txt` holds one question per line."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


class Mood(StrEnum):
    """Consecutive dates cycle through the moods in this order."""

    PLAYFUL = "playful"
    MEMORIES = "memories"
    EVERYDAY = "everyday"
    DREAMS = "dreams"
    DEEP = "deep"


@dataclass(frozen=True)
class Question:
    text: str
    mood: Mood


@cache
def load_questions(mood: Mood) -> tuple[Question, ...]:
    lines = (DATA_DIRECTORY / f"{mood}.txt").read_text(encoding="utf-8").splitlines()
    return tuple(Question(text=line, mood=mood) for line in lines)


def get_question_for_date(local_date: date) -> Question:
    """Return the question for `local_date`, which is the same for every couple.

    A question recurs after `len(Mood)` times its file's line count in days. Adding or removing
    a line changes the result for past dates too, so store the text of an answered question.
    """
    cycle_index, mood_index = divmod(local_date.toordinal(), len(Mood))
    questions = load_questions(list(Mood)[mood_index])
    return questions[cycle_index % len(questions)]
