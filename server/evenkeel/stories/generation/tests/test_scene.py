import re
from dataclasses import replace
from xml.etree import ElementTree

import pytest

from evenkeel.ai.tagging import TaskIcon
from evenkeel.stories.generation import motifs
from evenkeel.stories.generation.rendering import ARTWORK_DIRECTORY, build_scene_svg, render_scene
from evenkeel.stories.generation.scene import PALETTES, POSES, SETTINGS, SNOW_PALETTE, plan_scene
from evenkeel.stories.generation.tests.sample_weeks import (
    build_entry,
    build_ordinary_summary,
    shift_week,
)

VIOLET = (0xB3, 0x9B, 0xFF)
PEACH = (0xF5, 0x9A, 0x6B)


def plan_every_setting(summary):
    return [plan_scene(shift_week(summary, index)) for index in range(len(SETTINGS))]


def get_motifs(scene):
    return {*scene.large_motifs, *scene.small_motifs}


def list_artwork(directory_name):
    return {path.stem for path in (ARTWORK_DIRECTORY / directory_name).glob("*.svg")}


def collect_attribute_values(pattern, attribute_name):
    return {
        element.get(attribute_name)
        for path in ARTWORK_DIRECTORY.glob(pattern)
        for element in ElementTree.parse(path).iterfind(f".//*[@{attribute_name}]")
    }


def test_most_prominent_task_is_drawn_in_every_setting():
    summary = build_ordinary_summary(build_entry("laundry", minutes=200))
    for scene in plan_every_setting(summary):
        assert get_motifs(scene) & {"clothesline", "washing-machine", "laundry-basket"}


def test_hidden_entry_does_not_affect_the_scene():
    entry = build_entry("shoveled snow", minutes=200, is_title_hidden=True)
    assert plan_scene(build_ordinary_summary(entry)) == plan_scene(build_ordinary_summary())


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Walked the DOG", "dog"), ("fed the cat", "cat"), ("fed the rabbit", "pet-bowl")],
)
def test_animal_is_drawn_only_if_a_title_names_it(title, expected):
    scene = plan_scene(build_ordinary_summary(build_entry(title, icon=TaskIcon.PET, minutes=60)))
    assert get_motifs(scene) & {"dog", "cat", "pet-bowl"} == {expected}


def test_motif_excluded_from_a_setting_is_replaced_by_its_small_variant():
    scenes = plan_every_setting(build_ordinary_summary(build_entry("washed the car", minutes=60)))
    [rooftop] = [scene for scene in scenes if scene.setting.name == "rooftop"]
    assert get_motifs(rooftop) & {"car", "car-key"} == {"car-key"}


def test_week_with_snow_gets_the_winter_palette():
    assert plan_scene(build_ordinary_summary(build_entry("shoveled snow"))).palette == SNOW_PALETTE


def test_couple_gets_every_setting_before_one_repeats():
    assert {scene.setting for scene in plan_every_setting(build_ordinary_summary())} == set(
        SETTINGS
    )


@pytest.mark.parametrize("week_index", range(len(SETTINGS)))
def test_both_figures_are_visible_in_the_center_crop(week_index):
    image = render_scene(plan_scene(shift_week(build_ordinary_summary(), week_index)))
    colors = image.crop((0, 225, 1080, 1125)).getcolors(1080 * 900)
    pixel_count_by_color = {color: count for count, color in colors}
    assert min(pixel_count_by_color[VIOLET], pixel_count_by_color[PEACH]) > 4000


@pytest.mark.parametrize("setting", SETTINGS, ids=lambda setting: setting.name)
def test_setting_has_the_slots_that_it_declares(setting):
    references = collect_attribute_values(f"settings/{setting.name}.svg", "href")
    assert {name for name in references if name.startswith(("#large-", "#small-"))} == {
        *(f"#large-{index + 1}" for index in range(setting.large_slot_count)),
        *(f"#small-{index + 1}" for index in range(setting.small_slot_count)),
    }


@pytest.mark.parametrize("palette", [*PALETTES, SNOW_PALETTE])
def test_palette_defines_every_color_role(palette):
    svg = build_scene_svg(replace(plan_scene(build_ordinary_summary()), palette=palette))
    class_names = collect_attribute_values("**/*.svg", "class")
    roles = {name for name in class_names if not name.endswith("-only")}
    assert roles <= set(re.findall(r"\.([a-z-]+) \{", svg))


def test_motifs_reference_only_shared_parts():
    part_references = {f"#{name}" for name in collect_attribute_values("parts.svg", "id")}
    assert collect_attribute_values("motifs/*.svg", "href") <= part_references


def test_every_specific_icon_has_a_motif():
    assert set(motifs.VARIANTS_BY_ICON) == set(TaskIcon) - {TaskIcon.OTHER}


def test_motifs_match_their_files():
    names = {
        *(variants.small for variants in motifs.VARIANTS_BY_ICON.values()),
        *(variants.large_indoor for variants in motifs.VARIANTS_BY_ICON.values()),
        *(variants.large_outdoor for variants in motifs.VARIANTS_BY_ICON.values()),
        *motifs.WORDS_BY_ANIMAL,
        *motifs.SMALL_DECORATIONS,
        *motifs.LARGE_INDOOR_DECORATIONS,
        *motifs.LARGE_OUTDOOR_DECORATIONS,
    }
    assert names - {None} == list_artwork("motifs")


def test_poses_match_their_files():
    assert set(POSES) == list_artwork("couples")
