"""Generates a story with the configured engines and encodes its pictures."""

from dataclasses import dataclass, field
from io import BytesIO

from PIL import Image

from evenkeel.ai.remote import get_endpoint
from evenkeel.stories.generation.remote_engines import request_story_image, request_story_text
from evenkeel.stories.generation.rendering import render_scene
from evenkeel.stories.generation.scene import plan_scene
from evenkeel.stories.generation.share_image import draw_share_image
from evenkeel.stories.generation.summary import WeekSummary
from evenkeel.stories.generation.text import write_story_text

IMAGE_CONTENT_TYPE = "image/jpeg"


@dataclass(frozen=True)
class GeneratedStory:
    title: str
    text: str
    image: bytes = field(repr=False)
    """The scene, 1080×1350."""
    thumbnail: bytes = field(repr=False)
    """The scene, 540×675."""
    share_image: bytes = field(repr=False)
    """The scene above the title and text, 1080 wide and at least 1920 high."""


def generate_story(summary: WeekSummary) -> GeneratedStory:
    """Return the story of the week. Raises RemoteModelError if a configured model fails."""
    if text_endpoint := get_endpoint("story_text"):
        story_text = request_story_text(endpoint=text_endpoint, summary=summary)
    else:
        story_text = write_story_text(summary)

    scene = plan_scene(summary)
    if image_endpoint := get_endpoint("story_image"):
        image = request_story_image(endpoint=image_endpoint, scene=scene)
    else:
        image = render_scene(scene)

    share_image = draw_share_image(scene_image=image, story_text=story_text, summary=summary)
    return GeneratedStory(
        title=story_text.title,
        text=story_text.text,
        image=_encode_jpeg(image),
        thumbnail=_encode_jpeg(image.reduce(2)),
        share_image=_encode_jpeg(share_image),
    )


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Chroma subsampling would blur the edges between flat colors.
    image.save(output, "JPEG", quality=90, subsampling="4:4:4")
    return output.getvalue()
