"""The objects that stand for a week's tasks. A motif is a file in `artwork/motifs/`."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from evenkeel.ai.tagging import TaskIcon
from evenkeel.ai.tagging.words import split_words
from evenkeel.stories.generation.summary import WeekEntry


@dataclass(frozen=True)
class MotifVariants:
    """The motifs of one subject. A small one fits on a table; a large one stands on the ground."""

    small: str
    large_indoor: str | None = None
    large_outdoor: str | None = None


VARIANTS_BY_ICON = {
    TaskIcon.DISHES: MotifVariants("dishes"),
    TaskIcon.COOKING: MotifVariants("cooking-pot", "stove"),
    TaskIcon.LAUNDRY: MotifVariants("laundry-basket", "washing-machine", "clothesline"),
    TaskIcon.CLEANING: MotifVariants("bucket", "vacuum"),
    TaskIcon.BATHROOM: MotifVariants("spray-bottle", "bathtub"),
    TaskIcon.BED: MotifVariants("pillows", "bed"),
    TaskIcon.TRASH: MotifVariants("recycling-box", "recycling-bins", "recycling-bins"),
    TaskIcon.GARDEN: MotifVariants("watering-can", None, "wheelbarrow"),
    TaskIcon.PLANTS: MotifVariants("watering-can", "houseplant", "houseplant"),
    TaskIcon.REPAIR: MotifVariants("toolbox", "ladder", "ladder"),
    TaskIcon.PET: MotifVariants("pet-bowl"),
    TaskIcon.CAR: MotifVariants("car-key", None, "car"),
    TaskIcon.GROCERIES: MotifVariants("groceries"),
    TaskIcon.SHOPPING: MotifVariants("shopping-bags"),
    TaskIcon.PARCEL: MotifVariants("parcels", None, "mailbox"),
    TaskIcon.BABY: MotifVariants("teddy-bear"),
    TaskIcon.BATH: MotifVariants("rubber-duck", "bathtub"),
    TaskIcon.BEDTIME: MotifVariants("night-light", "bed"),
    TaskIcon.SCHOOL: MotifVariants("backpack"),
    TaskIcon.READING: MotifVariants("books"),
    TaskIcon.PLAY: MotifVariants("toy-blocks"),
    TaskIcon.HEALTH: MotifVariants("first-aid-kit"),
    TaskIcon.CALL: MotifVariants("telephone"),
    TaskIcon.MESSAGE: MotifVariants("letter"),
    TaskIcon.SUPPORT: MotifVariants("mugs"),
    TaskIcon.GIFT: MotifVariants("gift"),
    TaskIcon.CELEBRATION: MotifVariants("cake"),
    TaskIcon.CALENDAR: MotifVariants("calendar"),
    TaskIcon.MONEY: MotifVariants("piggy-bank"),
    TaskIcon.PAPERWORK: MotifVariants("paperwork"),
    TaskIcon.RESEARCH: MotifVariants("magnifier"),
    TaskIcon.TRAVEL: MotifVariants("suitcase"),
    TaskIcon.TECH: MotifVariants("laptop"),
    TaskIcon.SNOW: MotifVariants("snow-globe", None, "snowman"),
    TaskIcon.VISIT: MotifVariants("bouquet"),
    TaskIcon.HOME: MotifVariants("dustpan"),
}
# The pet icon does not say which animal it is, so an animal is drawn only if a title names it.
WORDS_BY_ANIMAL = {
    "dog": frozenset({"dog", "dogs", "puppy", "pup"}),
    "cat": frozenset({"cat", "cats", "kitten", "kitty", "litter"}),
}

# Decorations fill the slots that remain after every task has a motif.
SMALL_DECORATIONS = ("lantern", "cactus", "candles", "teapot")
LARGE_INDOOR_DECORATIONS = ("floor-lamp", "armchair", "radio")
LARGE_OUTDOOR_DECORATIONS = ("sunflowers", "street-lamp", "flowering-shrub", "birdhouse")

# Added to each entry's minutes, so that a quick daily task can outrank a single long one.
_ENTRY_WEIGHT_MINUTES = 20


def rank_motif_variants(entries: Sequence[WeekEntry]) -> list[MotifVariants]:
    """Return the subjects of the entries that are not private, most prominent first."""
    weights: Counter[MotifVariants] = Counter()
    for entry in entries:
        if not entry.is_private and (variants := _find_variants(entry)):
            weights[variants] += entry.minutes + _ENTRY_WEIGHT_MINUTES
    return [variants for variants, _ in weights.most_common()]


def _find_variants(entry: WeekEntry) -> MotifVariants | None:
    if entry.icon == TaskIcon.PET:
        for animal, words in WORDS_BY_ANIMAL.items():
            if words.intersection(split_words(entry.title)):
                return MotifVariants(animal, animal, animal)
    return VARIANTS_BY_ICON.get(entry.icon)
