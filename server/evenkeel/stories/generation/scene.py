"""Chooses the setting, palette, pose and motifs of a week's picture."""

from dataclasses import dataclass

from evenkeel.ai.tagging import TaskIcon
from evenkeel.stories.generation import motifs
from evenkeel.stories.generation.rotation import order_for_week, select_for_week
from evenkeel.stories.generation.summary import WeekSummary


@dataclass(frozen=True)
class Setting:
    """A file in `artwork/settings/`, which places `#couple`, `#large-<n>` and `#small-<n>`."""

    name: str
    description: str
    is_indoor: bool = False
    large_slot_count: int = 2
    small_slot_count: int = 4
    excluded_motifs: tuple[str, ...] = ()
    """Large motifs that do not belong here. Their small variants are drawn instead."""


@dataclass(frozen=True, kw_only=True)
class Scene:
    setting: Setting
    palette: str
    pose: str
    large_motifs: tuple[str, ...]
    small_motifs: tuple[str, ...]


SETTINGS = (
    Setting("cottage", "in front of a cottage in the hills", small_slot_count=3),
    Setting("sailboat", "in a sailboat on a calm lake", small_slot_count=3),
    Setting("rooftop", "on a city rooftop under string lights", excluded_motifs=("car", "mailbox")),
    Setting("tree-swing", "on a swing under a large tree", large_slot_count=1),
    Setting("balloon", "in a hot-air balloon", small_slot_count=3),
    Setting("small-planet", "on top of their own small planet"),
    Setting("campsite", "in front of a tent in the mountains"),
    Setting("lighthouse", "on a shore with a lighthouse", large_slot_count=1, small_slot_count=3),
    Setting("street", "on a street of row houses"),
    Setting(
        "kitchen",
        "in a cozy kitchen",
        is_indoor=True,
        large_slot_count=1,
        excluded_motifs=("bathtub", "bed"),
    ),
    Setting(
        "living-room",
        "on a sofa in front of a window",
        is_indoor=True,
        excluded_motifs=("bathtub", "bed", "stove", "recycling-bins"),
    ),
    Setting("attic", "in an attic with a round window", is_indoor=True),
    Setting("open-house", "in a cutaway view of a house", is_indoor=True, small_slot_count=3),
)
PALETTES = ("dusk", "midnight", "morning", "golden", "lagoon", "blossom", "ember")
SNOW_PALETTE = "winter"
POSES = ("leaning", "holding-hands", "high-five", "sharing-a-heart", "toasting")


def plan_scene(summary: WeekSummary) -> Scene:
    setting = select_for_week(summary, "setting", SETTINGS)
    ranked_variants = motifs.rank_motif_variants(summary.entries)
    has_snow = motifs.VARIANTS_BY_ICON[TaskIcon.SNOW] in ranked_variants

    large_motifs: list[str] = []
    small_motifs: list[str] = []
    for variants in ranked_variants:
        large_motif = variants.large_indoor if setting.is_indoor else variants.large_outdoor
        is_allowed = large_motif not in (*large_motifs, *setting.excluded_motifs)
        if large_motif and is_allowed and len(large_motifs) < setting.large_slot_count:
            large_motifs.append(large_motif)
        elif variants.small not in small_motifs:
            small_motifs.append(variants.small)

    # When the small slots overflow, the most prominent small motifs move to free large slots.
    while (
        len(small_motifs) > setting.small_slot_count
        and len(large_motifs) < setting.large_slot_count
    ):
        large_motifs.append(small_motifs.pop(0))

    large_decorations = (
        motifs.LARGE_INDOOR_DECORATIONS if setting.is_indoor else motifs.LARGE_OUTDOOR_DECORATIONS
    )
    large_motifs += order_for_week(summary, "large_decorations", large_decorations)
    small_motifs += order_for_week(summary, "small_decorations", motifs.SMALL_DECORATIONS)
    return Scene(
        setting=setting,
        palette=SNOW_PALETTE if has_snow else select_for_week(summary, "palette", PALETTES),
        pose=select_for_week(summary, "pose", POSES),
        large_motifs=tuple(large_motifs[: setting.large_slot_count]),
        small_motifs=tuple(small_motifs[: setting.small_slot_count]),
    )
