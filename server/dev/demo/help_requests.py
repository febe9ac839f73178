from dev.demo.couple import DemoCouple


def add_demo_help_requests(demo: DemoCouple) -> None:
    """Add the demo couple's help requests."""
