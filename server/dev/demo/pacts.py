from dev.demo.couple import DemoCouple


def add_demo_pacts(demo: DemoCouple) -> None:
    """Add the demo couple's pacts."""
