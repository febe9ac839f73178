from evenkeel.ai.engines import load_engines
from evenkeel.ai.transcription import load_recognizer


def test_recognizer_is_loaded_before_first_request():
    load_recognizer.cache_clear()

    load_engines()

    assert load_recognizer.cache_info().currsize == 1
