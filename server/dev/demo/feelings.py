from dev.demo.couple import DemoCouple


def add_demo_feelings(demo: DemoCouple) -> None:
    """Add the demo couple's feelings."""
