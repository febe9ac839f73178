from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from evenkeel.accounts.models import User
from evenkeel.core.weeks import get_local_date, get_today
from evenkeel.couples.selectors import list_couple_records
from evenkeel.questions.catalog import get_question_for_date
from evenkeel.questions.models import Answer

DAYS_PER_PAGE = 14


@dataclass(frozen=True)
class DailyQuestion:
    """A day's question with the answers that one viewer may read."""

    date: date
    text: str
    mood: str
    own_answer: Answer | None
    partner_answer: Answer | None
    partner_answer_id: UUID | None

    @property
    def has_partner_answered(self) -> bool:
        return self.partner_answer_id is not None


@dataclass(frozen=True)
class QuestionPage:
    results: list[DailyQuestion]
    next: date | None


def get_question_page(*, viewer: User, cursor: date = date.max) -> QuestionPage:
    """Return a page that starts at the date `cursor`, or today if that is earlier."""
    questions = _list_questions(viewer=viewer, last_date=cursor, day_count=DAYS_PER_PAGE + 1)
    next_date = questions[-1].date if len(questions) > DAYS_PER_PAGE else None
    return QuestionPage(results=questions[:DAYS_PER_PAGE], next=next_date)


def get_question(*, viewer: User, local_date: date) -> DailyQuestion:
    """Return the question of `local_date`. A future date or one before pairing is a 404."""
    questions = _list_questions(viewer=viewer, last_date=local_date, day_count=1)
    if not questions or questions[0].date != local_date:
        raise NotFound
    return questions[0]


def get_spoken_answer(*, viewer: User, answer_id: UUID) -> Answer:
    """Return an answer that has audio and that `viewer` may read; anything else is a 404."""
    answer = get_object_or_404(list_couple_records(Answer, viewer=viewer), id=answer_id)
    question = get_question(viewer=viewer, local_date=answer.date)
    if not answer.audio or answer not in (question.own_answer, question.partner_answer):
        raise NotFound
    return answer


def _list_questions(*, viewer: User, last_date: date, day_count: int) -> list[DailyQuestion]:
    """Return up to `day_count` of the couple's days up to `last_date`, newest first."""
    couple = viewer.active_couple
    if couple is None or couple.paired_at is None:
        return []
    # A change of time zone moves the pairing date by up to two days, possibly past an answer.
    pairing_date = get_local_date(couple.paired_at, couple.zone)
    if last_date < pairing_date - timedelta(days=2):
        return []
    last_date = min(last_date, get_today(couple.zone))
    dates = [last_date - timedelta(days=offset) for offset in range(day_count)]

    answers = list_couple_records(Answer, viewer=viewer).filter(date__range=(dates[-1], last_date))
    answers_by_date = defaultdict(list)
    for answer in answers:
        answers_by_date[answer.date].append(answer)
    return [
        _build_question(viewer=viewer, local_date=local_date, answers=answers_by_date[local_date])
        for local_date in dates
        if local_date >= pairing_date or answers_by_date[local_date]
    ]


def _build_question(*, viewer: User, local_date: date, answers: list[Answer]) -> DailyQuestion:
    own_answer = next((answer for answer in answers if answer.user_id == viewer.id), None)
    partner_answer = next((answer for answer in answers if answer.user_id != viewer.id), None)
    catalog_question = get_question_for_date(local_date)
    return DailyQuestion(
        date=local_date,
        text=answers[0].question_text if answers else catalog_question.text,
        mood=answers[0].question_mood if answers else catalog_question.mood,
        own_answer=own_answer,
        partner_answer=partner_answer if own_answer else None,
        partner_answer_id=partner_answer.id if partner_answer else None,
    )
