"""Area, tag, minutes and icon for a task title."""

from evenkeel.ai.tagging.classification import Classification
from evenkeel.ai.tagging.corpus import TaskKind, load_corpus_phrases, load_task_kinds
from evenkeel.ai.tagging.language_model import classify_titles
from evenkeel.ai.tagging.local import classify_titles_locally, load_classifier
from evenkeel.ai.tagging.request_phrase import build_request_phrase
from evenkeel.ai.tagging.vocabulary import GENERIC_ICON_BY_AREA, Area, Tag, TaskIcon
from evenkeel.ai.tagging.words import normalize_title

__all__ = [
    "GENERIC_ICON_BY_AREA",
    "Area",
    "Classification",
    "Tag",
    "TaskIcon",
    "TaskKind",
    "build_request_phrase",
    "classify_titles",
    "classify_titles_locally",
    "load_classifier",
    "load_corpus_phrases",
    "load_task_kinds",
    "normalize_title",
]
