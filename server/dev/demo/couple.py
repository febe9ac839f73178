from dataclasses import dataclass
from datetime import datetime

from evenkeel.accounts.models import User
from evenkeel.couples.models import Couple


@dataclass(frozen=True)
class DemoCouple:
    """What each feature's demo function receives. Its records are dated relative to `now`."""

    couple: Couple
    alex: User
    sam: User
    now: datetime
