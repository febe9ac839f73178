from datetime import timedelta

from dev.demo.couple import DemoCouple
from evenkeel.questions.catalog import Mood
from evenkeel.questions.models import Answer

# Days ago, mood, question, Alex's answer and Sam's answer.
DEMO_QUESTIONS = (
    (
        0,
        Mood.EVERYDAY,
        "What made you smile today?",
        None,
        "You singing to the coffee machine when you thought I was still asleep.",
    ),
    (
        1,
        Mood.MEMORIES,
        "What did you first notice about me?",
        "You were laughing so hard at your own joke that you never finished it.",
        "The green raincoat. And that you really listened.",
    ),
    (
        2,
        Mood.PLAYFUL,
        "What would our band be called?",
        "The Unfolded Laundry.",
        "Five More Minutes. We’d never start on time.",
    ),
    (
        4,
        Mood.DREAMS,
        "Where would you love to wake up tomorrow?",
        "That cabin in Vermont, with rain on the roof and nowhere to be.",
        None,
    ),
    (
        5,
        Mood.DEEP,
        "When do you feel most loved by me?",
        "When you notice I’m fading and quietly take over dinner.",
        "When you save up a story all day just to tell me.",
    ),
)


def add_demo_questions(demo: DemoCouple) -> None:
    """Add past answers from both partners, and Sam's answer for today."""
    Answer.objects.bulk_create(
        Answer(
            couple=demo.couple,
            user=user,
            date=demo.today - timedelta(days=days_ago),
            question_text=question_text,
            question_mood=mood,
            text=text,
            created_at=demo.now - timedelta(days=days_ago),
        )
        for days_ago, mood, question_text, alex_text, sam_text in DEMO_QUESTIONS
        for user, text in ((demo.alex, alex_text), (demo.sam, sam_text))
        if text
    )
