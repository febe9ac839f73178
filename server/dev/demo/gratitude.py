from dev.demo.couple import DemoCouple


def add_demo_gratitude(demo: DemoCouple) -> None:
    """Add the demo couple's gratitude."""
