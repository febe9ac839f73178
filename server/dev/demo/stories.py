from dataclasses import replace
from functools import cache

from dev.demo.couple import DemoCouple
from evenkeel.core.weeks import get_week_key, shift_week_key
from evenkeel.stories.generation import generate_story
from evenkeel.stories.models import WeeklyStory
from evenkeel.stories.services import complete_story
from evenkeel.stories.week_summary import build_week_summary
from evenkeel.unread_items.services import remove_unread_items

STORY_COUNT = 4
STORY_SEED = 1

# Every copy of the demo couple has the same weeks, so a process generates each story once.
generate_story_once = cache(generate_story)


def add_demo_stories(demo: DemoCouple) -> None:
    for weeks_ago in range(1, STORY_COUNT + 1):
        week_key = shift_week_key(get_week_key(demo.today), weeks=-weeks_ago)
        story = WeeklyStory.objects.create(couple=demo.couple, week_key=week_key)
        summary = replace(
            build_week_summary(couple=demo.couple, week_key=week_key), seed=STORY_SEED
        )
        complete_story(story_id=story.id, summary=summary, content=generate_story_once(summary))
        remove_unread_items(item_id=story.id)
