from dev.demo.couple import DemoCouple


def add_demo_surprise_cards(demo: DemoCouple) -> None:
    """Add the demo couple's surprise cards."""
