from dataclasses import dataclass
from datetime import date, datetime

from evenkeel.accounts.models import User
from evenkeel.core.weeks import get_local_date
from evenkeel.couples.models import Couple


@dataclass(frozen=True)
class DemoCouple:
    """What each feature's demo function receives. Its records are dated relative to `now`."""

    couple: Couple
    alex: User
    sam: User
    now: datetime

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.couple.zone)
