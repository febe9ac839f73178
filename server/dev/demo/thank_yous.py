from dev.demo.couple import DemoCouple


def add_demo_thank_yous(demo: DemoCouple) -> None:
    """Add the demo couple's thank yous."""
