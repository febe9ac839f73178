from dev.demo.couple import DemoCouple


def add_demo_date_ideas(demo: DemoCouple) -> None:
    """Add the demo couple's date ideas."""
