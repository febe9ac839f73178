from dev.demo.couple import DemoCouple


def add_demo_todos(demo: DemoCouple) -> None:
    """Add the demo couple's todos."""
