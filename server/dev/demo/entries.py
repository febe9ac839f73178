from dev.demo.couple import DemoCouple


def add_demo_entries(demo: DemoCouple) -> None:
    """Add the demo couple's entries."""
