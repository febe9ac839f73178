from uuid import uuid4

CONTENT = "A secret picnic"


def send_card(client, **fields):
    body = {"id": uuid4(), "coupleId": client.user.current_couple_id, "content": CONTENT}
    return client.post("/surprise-cards", body | fields)


def send_vote(client, card_id):
    return client.post(f"/surprise-cards/{card_id}/reveal")


def list_card_ids(client, **query):
    return [card["id"] for card in client.get("/surprise-cards", query).json()["results"]]
