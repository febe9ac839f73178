"""How the person or animal that a task is for changes its area and tag."""

from collections.abc import Sequence

from evenkeel.ai.tagging.lexicon import Term
from evenkeel.ai.tagging.vocabulary import Area, Tag

_CHILD_CLASSES = frozenset({"child", "child_item"})
_CARE_CLASSES = frozenset({"pet", "pet_item", "relative", "illness"})


def apply_beneficiary(*, area: Area, tag: Tag, terms: Sequence[Term]) -> tuple[Area, Tag]:
    """Return parenting for a task for a child, and the care tag for any dependent or relative."""
    word_classes = {word_class for term in terms for word_class in term.word_classes}
    if word_classes & _CHILD_CLASSES:
        return Area.PARENTING, Tag.PRESENCE if tag is Tag.PRESENCE else Tag.CARE
    if word_classes & _CARE_CLASSES and tag is Tag.RHYTHM and area is not Area.OTHER:
        return area, Tag.CARE
    return area, tag
