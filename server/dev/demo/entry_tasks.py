"""What Alex and Sam do for their household, which includes Mia and a dog."""

from typing import Literal, NamedTuple


class DemoTask(NamedTuple):
    title: str
    minutes: int
    hour: int
    iso_weekdays: tuple[int, ...]
    # None for a task that either partner does.
    doer: Literal["alex", "sam"] | None = None
    is_title_hidden: bool = False


ROUTINE_TASKS = (
    DemoTask("Walked the dog", 25, 7, (1, 3, 5, 7), "sam"),
    DemoTask("Packed Mia’s lunch", 10, 7, (1, 2, 4, 5), "alex"),
    DemoTask("School run", 25, 8, (1, 3, 4)),
    DemoTask("Emptied the dishwasher", 10, 8, (1, 2, 3, 5, 6)),
    DemoTask("Watered the plants", 5, 9, (1, 6)),
    DemoTask("Grocery shopping", 60, 10, (6,)),
    DemoTask("Vacuumed the living room", 20, 11, (7,)),
    DemoTask("Paid the bills", 15, 12, (2,), "alex"),
    DemoTask("Cooked dinner", 40, 18, (1, 2, 4, 7)),
    DemoTask("Took out the trash", 5, 19, (1, 4), "sam"),
    DemoTask("Bedtime story", 20, 19, (2, 3, 6)),
    DemoTask("Folded the laundry", 20, 20, (1, 3, 6), "alex"),
    DemoTask("Planned the week’s meals", 25, 21, (1,), "alex"),
)

# The current week first, then each earlier one.
ONE_OFF_TASKS_BY_WEEK = (
    (
        DemoTask("Booked the dentist", 10, 13, (1,), "sam"),
        DemoTask("Listened after a hard day", 30, 21, (2,), "alex"),
        DemoTask("Ordered Alex’s birthday gift", 20, 12, (3,), "sam", is_title_hidden=True),
        DemoTask("Cleaned the bathroom", 35, 17, (4,), "alex"),
    ),
    (
        DemoTask("Called Grandma", 30, 17, (3,), "alex"),
        DemoTask("Fixed the leaky faucet", 45, 14, (6,), "sam"),
        DemoTask("Cleaned the oven", 50, 15, (7,), "alex"),
    ),
    (
        DemoTask("Took the dog to the vet", 70, 15, (2,), "alex"),
        DemoTask("Talked through a work worry", 40, 21, (4,), "sam"),
    ),
    (
        DemoTask("Renewed the car insurance", 30, 12, (3,), "alex"),
        DemoTask("Cleared out the garage", 120, 13, (6,), "sam"),
    ),
    (
        DemoTask("Picked up a prescription", 20, 16, (2,), "sam"),
        DemoTask("Planned Mia’s birthday party", 60, 20, (5,), "alex"),
    ),
    (
        DemoTask("Helped Mia with homework", 30, 16, (4,), "sam"),
        DemoTask("Changed the sheets", 15, 10, (7,), "alex"),
    ),
)
