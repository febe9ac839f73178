import pytest

from evenkeel.ai.tagging import (
    Area,
    Classification,
    Tag,
    TaskIcon,
    classify_titles,
    classify_titles_locally,
    language_model,
)

TITLES = ["Emptied the dishwasher"]
CHORE_RESULT = {"area": "chores", "tag": "rhythm", "minutes": 7}


@pytest.fixture
def tagging_server(model_server):
    model_server.configure_endpoint("tagging")
    model_server.respond_with_output({"results": [CHORE_RESULT]})
    return model_server


@pytest.mark.usefixtures("model_server")
def test_built_in_classifier_is_the_default():
    assert classify_titles(TITLES) == classify_titles_locally(TITLES)


def test_titles_are_sent_as_data(tagging_server):
    classify_titles(TITLES)

    assert tagging_server.requests[0].parse_user_data() == {"titles": TITLES}


@pytest.mark.usefixtures("tagging_server")
def test_model_result_in_the_same_area_keeps_the_icon():
    [result] = classify_titles(TITLES)

    assert (result.minutes, result.icon) == (7, TaskIcon.DISHES)


def test_model_result_in_another_area_gets_the_generic_icon(tagging_server):
    tagging_server.respond_with_output({"results": [CHORE_RESULT | {"area": "admin"}]})

    assert classify_titles(TITLES) == [
        Classification(None, Area.ADMIN, Tag.RHYTHM, 7, TaskIcon.PAPERWORK)
    ]


@pytest.mark.parametrize(
    "results",
    [
        [],
        [CHORE_RESULT, CHORE_RESULT],
        [CHORE_RESULT | {"area": "kitchen"}],
        [CHORE_RESULT | {"minutes": 0}],
        [CHORE_RESULT | {"minutes": 601}],
    ],
)
def test_invalid_output_falls_back(tagging_server, results):
    tagging_server.respond_with_output({"results": results})

    assert classify_titles(TITLES) == classify_titles_locally(TITLES)


def test_timeout_falls_back(tagging_server, monkeypatch):
    monkeypatch.setattr(language_model, "MODEL_TIMEOUT_SECONDS", 0.05)
    tagging_server.delay_seconds = 30

    assert classify_titles(TITLES) == classify_titles_locally(TITLES)


def test_server_error_is_logged_without_the_title(tagging_server, caplog):
    tagging_server.respond_with_error(500, message=TITLES[0])

    classify_titles(TITLES)

    assert "HTTP status 500" in caplog.text
    assert TITLES[0] not in caplog.text
