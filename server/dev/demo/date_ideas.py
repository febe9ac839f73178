from dev.demo.couple import DemoCouple
from evenkeel.date_ideas.selectors import get_latest_ideas
from evenkeel.date_ideas.services import generate_date_ideas, update_date_idea


def add_demo_date_ideas(demo: DemoCouple) -> None:
    alex = demo.alex
    generate_date_ideas(user=alex, couple_id=demo.couple.id, budget=alex.budget, city=alex.city)
    for idea in get_latest_ideas(viewer=alex).results[1::2]:
        update_date_idea(user=alex, idea_id=idea.id, changes={"saved": True})
