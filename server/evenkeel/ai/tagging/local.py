"""Classification with the built-in classifier."""

from collections.abc import Sequence
from functools import cache
from typing import TYPE_CHECKING

from evenkeel.ai.tagging.classification import Classification

if TYPE_CHECKING:
    from evenkeel.ai.tagging.classifier import TaskClassifier


@cache
def load_classifier() -> "TaskClassifier":
    """Fit the classifier, once per process."""
    # Deferred, so that processes that never classify do not load scikit-learn.
    from evenkeel.ai.tagging.classifier import TaskClassifier

    return TaskClassifier()


def classify_titles_locally(titles: Sequence[str]) -> list[Classification]:
    return [load_classifier().classify_title(title) for title in titles]
