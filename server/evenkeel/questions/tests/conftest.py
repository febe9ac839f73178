import pytest
import time_machine

from evenkeel.couples.models import Couple


@pytest.fixture(autouse=True)
def _set_pairing_and_current_time(couple):
    """The couple paired on 2026-02-19, and it is noon on 2026-03-10 in New York."""
    Couple.objects.filter(id=couple.id).update(paired_at="2026-02-19T17:00:00Z")
    with time_machine.travel("2026-03-10T16:00:00Z"):
        yield
