from io import BytesIO

import pytest
from PIL import Image

from evenkeel.ai.remote import RemoteModelError
from evenkeel.ai.tagging import Area
from evenkeel.stories.generation import IMAGE_CONTENT_TYPE, generate_story
from evenkeel.stories.generation.share_image import draw_share_image
from evenkeel.stories.generation.tests.sample_weeks import build_entry, build_ordinary_summary
from evenkeel.stories.generation.text import StoryText

MODEL_OUTPUT = {"title": "A good week", "text": " ".join(["Sam and Alex kept going."] * 18)}


def decode_image(content):
    return Image.open(BytesIO(content))


@pytest.fixture
def text_model(model_server):
    model_server.configure_endpoint("story_text")
    model_server.respond_with_output(MODEL_OUTPUT)
    return model_server


@pytest.fixture
def image_model(model_server):
    output = BytesIO()
    Image.new("RGB", (64, 64), "black").save(output, "PNG")
    model_server.configure_endpoint("story_image")
    model_server.respond_with_image(output.getvalue())
    return model_server


@pytest.mark.parametrize(
    ("field_name", "expected_size"),
    [("image", (1080, 1350)), ("thumbnail", (540, 675)), ("share_image", (1080, 1920))],
)
def test_picture_has_its_declared_type_and_size(field_name, expected_size):
    image = decode_image(getattr(generate_story(build_ordinary_summary()), field_name))
    assert (image.get_format_mimetype(), image.size) == (IMAGE_CONTENT_TYPE, expected_size)


def test_retry_produces_the_same_story():
    assert generate_story(build_ordinary_summary()) == generate_story(build_ordinary_summary())


def test_share_image_grows_to_fit_a_long_text():
    image = draw_share_image(
        scene_image=Image.new("RGB", (1080, 1350)),
        story_text=StoryText("A long week", "extraordinarily " * 140),
        summary=build_ordinary_summary(),
    )
    bottom_margin = image.crop((0, image.height - 60, image.width, image.height))
    assert image.height > 1920
    assert len(bottom_margin.getcolors()) == 1


def test_text_model_writes_the_story(text_model):
    story = generate_story(build_ordinary_summary())
    assert {"title": story.title, "text": story.text} == MODEL_OUTPUT


def test_text_prompt_has_tasks_without_minutes(text_model):
    generate_story(build_ordinary_summary())
    assert text_model.requests[0].parse_user_data() == {
        "partners": ["Sam", "Alex"],
        "count_by_repeated_topic": {},
        "task_of_both_partners": None,
        "tasks": [
            {"note": "a task", "partner": "Sam", "task": "did the dishes"},
            {"note": "a task", "partner": "Alex", "task": "paid the bills"},
            {"note": "a task", "partner": "Alex", "task": "made the bed"},
        ],
        "commitments": [],
    }


@pytest.mark.parametrize("fields", [{"is_title_hidden": True}, {"area": Area.EMOTIONAL}])
def test_text_prompt_has_no_private_title(text_model, fields):
    generate_story(build_ordinary_summary(build_entry("telescope", minutes=200, **fields)))
    assert b"telescope" not in text_model.requests[0].body


def test_text_prompt_has_no_email_address(text_model):
    entry = build_entry("emailed kim@example.com", minutes=200, area=Area.ADMIN)
    generate_story(build_ordinary_summary(entry, names=("sam@example.com", "Alex")))
    assert b"example.com" not in text_model.requests[0].body


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": " "}, id="blank title"),
        pytest.param({"text": "Sam and Alex did well."}, id="too short"),
        pytest.param({"text": "Sam and Alex " * 47}, id="too long"),
        pytest.param({"text": "Sam did well. " * 30}, id="one partner"),
        pytest.param({"text": MODEL_OUTPUT["text"] + " Sam did 70%."}, id="split"),
    ],
)
def test_invalid_model_text_is_rejected(text_model, fields):
    text_model.respond_with_output(MODEL_OUTPUT | fields)
    with pytest.raises(RemoteModelError):
        generate_story(build_ordinary_summary())


def test_model_image_is_cropped_to_the_story_size(image_model):
    image = decode_image(generate_story(build_ordinary_summary()).image)
    assert image.getcolors() == [(1080 * 1350, (0, 0, 0))]


def test_image_prompt_has_motifs_instead_of_titles(image_model):
    generate_story(build_ordinary_summary(build_entry("walked the dog with Kim")))
    prompt = image_model.requests[0].parse_json()["prompt"]
    assert "dog" in prompt
    assert "Kim" not in prompt


def test_undecodable_model_image_is_rejected(image_model):
    image_model.respond_with_image(b"not an image")
    with pytest.raises(RemoteModelError):
        generate_story(build_ordinary_summary())


@pytest.mark.parametrize("capability", ["story_text", "story_image"])
def test_model_failure_propagates(model_server, capability):
    model_server.configure_endpoint(capability)
    model_server.respond_with_error(503)
    with pytest.raises(RemoteModelError):
        generate_story(build_ordinary_summary())
