from dev.demo.couple import DemoCouple


def add_demo_questions(demo: DemoCouple) -> None:
    """Add the demo couple's questions."""
