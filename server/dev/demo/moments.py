from dev.demo.couple import DemoCouple


def add_demo_moments(demo: DemoCouple) -> None:
    """Add the demo couple's moments."""
