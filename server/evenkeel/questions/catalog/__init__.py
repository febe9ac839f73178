"""The daily questions and the date on which each one is asked."""

from evenkeel.questions.catalog.schedule import Mood, Question, get_question_for_date

__all__ = ["Mood", "Question", "get_question_for_date"]
