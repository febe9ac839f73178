from dev.demo.couple import DemoCouple


def add_demo_stories(demo: DemoCouple) -> None:
    """Add the demo couple's stories."""
