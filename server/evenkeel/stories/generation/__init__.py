"""The text and pictures of a weekly story, from built-in engines or self-hosted models."""

from evenkeel.stories.generation.story import IMAGE_CONTENT_TYPE, GeneratedStory, generate_story
from evenkeel.stories.generation.summary import Commitment, WeekEntry, WeekSummary
from evenkeel.stories.generation.text import MAX_TITLE_LENGTH

__all__ = [
    "IMAGE_CONTENT_TYPE",
    "MAX_TITLE_LENGTH",
    "Commitment",
    "GeneratedStory",
    "WeekEntry",
    "WeekSummary",
    "generate_story",
]
