from datetime import timedelta

from dev.demo.couple import DemoCouple
from evenkeel.core.weeks import get_day_start
from evenkeel.todos.models import Todo


def add_demo_todos(demo: DemoCouple) -> None:
    midnight = get_day_start(demo.today, demo.couple.zone)
    this_evening = midnight + timedelta(hours=18)
    tomorrow_morning = midnight + timedelta(days=1, hours=9)
    in_four_days = midnight + timedelta(days=4, hours=17)
    Todo.objects.bulk_create(
        [
            Todo(user=demo.alex, title="Return the library books", due_at=this_evening),
            Todo(user=demo.alex, title="Call the dentist", remind_at=tomorrow_morning),
            Todo(
                user=demo.alex,
                title="Renew the car registration",
                due_at=in_four_days,
                remind_at=in_four_days - timedelta(hours=1),
            ),
            Todo(user=demo.alex, title="Find a birthday gift for Sam"),
            Todo(user=demo.alex, title="Order a new water filter"),
            Todo(user=demo.alex, title="Pay the gas bill", completed_at=demo.now),
            Todo(user=demo.sam, title="Pick up the dry cleaning", due_at=this_evening),
            Todo(user=demo.sam, title="Book the bike tune-up", remind_at=tomorrow_morning),
            Todo(user=demo.sam, title="Fix the squeaky closet door"),
        ]
    )
