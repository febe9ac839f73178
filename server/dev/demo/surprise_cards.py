from datetime import timedelta

from dev.demo.couple import DemoCouple
from evenkeel.surprise_cards.models import CardDesign, SurpriseCard


def add_demo_surprise_cards(demo: DemoCouple) -> None:
    """Add revealed cards, and a sealed one from Sam that opens with Alex's vote."""
    SurpriseCard.objects.create(
        couple=demo.couple,
        user=demo.sam,
        design=CardDesign.STARLIGHT,
        content="Keep Saturday night free. Bring a warm coat, and don’t ask any questions.",
        is_sender_ready=True,
        created_at=demo.now - timedelta(hours=3),
    )
    revealed_cards = (
        (4, demo.alex, CardDesign.SUNSET, "Good for one very slow Sunday. I’ll do the pancakes."),
        (11, demo.sam, CardDesign.GARDEN, "I planted tulips by the steps. Act surprised in April."),
        (19, demo.alex, CardDesign.PARTY, "You did it! I never doubted you for a second."),
        (30, demo.sam, CardDesign.SAILING, "Rough week. There’s nobody I’d rather have on board."),
    )
    SurpriseCard.objects.bulk_create(
        SurpriseCard(
            couple=demo.couple,
            user=sender,
            design=design,
            content=content,
            is_sender_ready=True,
            is_recipient_ready=True,
            created_at=demo.now - timedelta(days=days_ago, hours=5),
            revealed_at=demo.now - timedelta(days=days_ago),
        )
        for days_ago, sender, design, content in revealed_cards
    )
