"""Story text and images from self-hosted models."""

import re
from io import BytesIO

from PIL import Image, ImageOps
from pydantic import BaseModel, ConfigDict, Field

from evenkeel.ai.remote import Endpoint, RemoteModelError, request_image, request_structured_output
from evenkeel.stories.generation.highlights import find_highlights
from evenkeel.stories.generation.rendering import IMAGE_SIZE
from evenkeel.stories.generation.scene import Scene
from evenkeel.stories.generation.summary import WeekSummary
from evenkeel.stories.generation.text import (
    MAX_TITLE_LENGTH,
    MAX_WORD_COUNT,
    MIN_WORD_COUNT,
    StoryText,
)

TEXT_TIMEOUT_SECONDS = 60
IMAGE_TIMEOUT_SECONDS = 120

_MAX_TEXT_LENGTH = 2000
_SPLIT_WORDING = re.compile(
    r"%|\bper ?cent|\b\d\d ?/ ?\d\d\b|\b(did|carried) (more|less|most)\b", re.IGNORECASE
)
_TEXT_INSTRUCTIONS = (
    "Write the story of one couple's week at home, in warm, plain, lightly playful US English. "
    'Give it a short title in the style of "The week the laundry finally lost", and one paragraph '
    f"of {MIN_WORD_COUNT} to {MAX_WORD_COUNT} words. Name and appreciate both partners. "
    "The data is a sample of the week: state only what it shows, never compare the partners, and "
    "never say that one did more, less or nothing. Assume no gender and no children."
)


class StoryOutput(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    text: str = Field(max_length=_MAX_TEXT_LENGTH)


def request_story_text(*, endpoint: Endpoint, summary: WeekSummary) -> StoryText:
    output = request_structured_output(
        endpoint=endpoint,
        instructions=_TEXT_INSTRUCTIONS,
        data=_build_prompt_data(summary),
        schema=StoryOutput,
        timeout_seconds=TEXT_TIMEOUT_SECONDS,
    )
    word_count = len(output.text.split())
    if not MIN_WORD_COUNT <= word_count <= MAX_WORD_COUNT:
        raise RemoteModelError(f"Story of model {endpoint.model!r} has word_count={word_count}.")
    if not all(name.casefold() in output.text.casefold() for name in summary.short_names):
        raise RemoteModelError(f"Story of model {endpoint.model!r} omits a partner's name.")
    if _SPLIT_WORDING.search(f"{output.title} {output.text}"):
        raise RemoteModelError(f"Story of model {endpoint.model!r} compares the partners.")
    return StoryText(output.title, output.text)


def request_story_image(*, endpoint: Endpoint, scene: Scene) -> Image.Image:
    """Return the model's picture of `scene`. The prompt contains no user text."""
    objects = ", ".join((*scene.large_motifs, *scene.small_motifs)).replace("-", " ")
    prompt = (
        "A warm flat vector illustration with soft rounded shapes and no text. In the center are "
        "two simple gender-neutral figures, one violet and one peach, "
        f"{scene.setting.description}. Around them: {objects}. Color mood: {scene.palette}."
    )
    content = request_image(
        endpoint=endpoint, prompt=prompt, size="1024x1536", timeout_seconds=IMAGE_TIMEOUT_SECONDS
    )
    try:
        image = Image.open(BytesIO(content), formats=("PNG", "JPEG", "WEBP")).convert("RGB")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise RemoteModelError(f"Image of model {endpoint.model!r} cannot be decoded.") from error
    return ImageOps.fit(image, IMAGE_SIZE)


def _build_prompt_data(summary: WeekSummary) -> dict[str, object]:
    """Return the week's highlights, without any partner's minutes or entry count."""
    highlights = find_highlights(summary)
    names = summary.short_names
    tasks = [
        ("a big job", highlights.big_job),
        ("logged for the first time", highlights.first_time),
        *(("a task", mention) for mentions in highlights.credits for mention in mentions),
    ]
    commitments = [("helped the partner", highlights.request), ("kept a pact", highlights.pact)]
    return {
        "partners": names,
        "count_by_repeated_topic": highlights.count_by_repeated_icon,
        "task_of_both_partners": highlights.shared_phrase,
        "tasks": [
            {"note": note, "partner": names[task.entry.author_index], "task": task.past_phrase}
            for note, task in tasks
            if task
        ],
        "commitments": [
            {"note": note, "partner": names[mention.doer_index], "task": mention.past_phrase}
            for note, mention in commitments
            if mention
        ],
    }
