"""Start-up loading of the engines that web requests use."""

from importlib import import_module

from django.conf import settings

from evenkeel.ai.tagging import load_classifier
from evenkeel.ai.transcription import load_recognizer


def load_engines() -> None:
    """Load the engines now, so that the first request does not wait for them."""
    load_recognizer()
    load_classifier()
    if settings.AI_ENDPOINTS:
        import_module("openai.resources")
