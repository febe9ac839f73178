"""Deterministic choices that differ from one week to the next."""

from collections.abc import Sequence
from random import Random
from typing import TypeVar

from evenkeel.stories.generation.summary import WeekSummary

OptionT = TypeVar("OptionT")


def order_for_week(summary: WeekSummary, key: str, options: Sequence[OptionT]) -> list[OptionT]:
    """Return `options` in the couple's own order, rotated by one position each week.

    `key` names the choice, so that different choices have different orders.
    """
    cycle = Random(f"{summary.seed}:{key}").sample(options, len(options))
    offset = summary.start_date.toordinal() // 7 % len(cycle)
    return cycle[offset:] + cycle[:offset]


def select_for_week(summary: WeekSummary, key: str, options: Sequence[OptionT]) -> OptionT:
    """Return this week's option. A couple gets all `options` before one repeats."""
    return order_for_week(summary, key, options)[0]
