"""The result of classifying a title."""

from dataclasses import dataclass

from evenkeel.ai.tagging.corpus import TaskKind
from evenkeel.ai.tagging.vocabulary import Area, Tag, TaskIcon

DEFAULT_MINUTES = 15


@dataclass(frozen=True)
class Classification:
    kind: TaskKind | None
    """None unless the title closely matches one kind. Its area and tag may differ from these."""
    area: Area
    tag: Tag
    minutes: int
    icon: TaskIcon


UNRECOGNIZED_TASK = Classification(None, Area.OTHER, Tag.RHYTHM, DEFAULT_MINUTES, TaskIcon.OTHER)
