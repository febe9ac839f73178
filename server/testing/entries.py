from uuid import uuid4

from django.utils import timezone


def build_entry_body(user, **fields):
    couple = user.active_couple
    return {
        "id": str(uuid4()),
        "coupleId": couple and str(couple.id),
        "title": "Emptied the dishwasher",
        "source": "text",
        "doneAt": timezone.now().isoformat(),
        **fields,
    }


def log_entry(client, **fields):
    """Create an entry through the API from camelCase `fields`, and return its JSON."""
    response = client.post("/entries", build_entry_body(client.user, **fields))
    assert response.status_code == 201, response.json()
    return response.json()


def list_entries(client, **query):
    return client.get("/entries", query).json()["results"]
