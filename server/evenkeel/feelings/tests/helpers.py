from uuid import uuid4


def build_feeling_body(user, **fields):
    return {
        "id": str(uuid4()),
        "coupleId": str(user.current_couple_id),
        "emotion": "tired",
        "intensity": 3,
        **fields,
    }


def express_feeling(client, **fields):
    """Create a feeling through the API from camelCase `fields`, and return its JSON."""
    response = client.post("/feelings", build_feeling_body(client.user, **fields))
    assert response.status_code == 201, response.json()
    return response.json()


def edit_feeling(client, feeling, **fields):
    return client.patch(f"/feelings/{feeling['id']}", fields)


def send_reply(client, feeling, text="I hear you"):
    return client.put(f"/feelings/{feeling['id']}/reply", {"text": text})


def list_feelings(client):
    return client.get("/feelings").json()["results"]
