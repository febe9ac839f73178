"""Area, tag, minutes and icon for a task title."""

from evenkeel.ai.tagging.vocabulary import GENERIC_ICON_BY_AREA, Area, Tag, TaskIcon

__all__ = ["GENERIC_ICON_BY_AREA", "Area", "Tag", "TaskIcon"]
