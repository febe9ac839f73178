from uuid import uuid4


def post_request(client, **fields):
    body = {
        "id": str(uuid4()),
        "coupleId": str(client.user.current_couple_id),
        "task": "Cook dinner",
        "minutes": 40,
        **fields,
    }
    return client.post("/help-requests", body)


def send_request(client, **fields):
    """Create a request through the API from camelCase `fields`, and return its JSON."""
    response = post_request(client, **fields)
    assert response.status_code == 201, response.json()
    return response.json()


def post_action(client, help_request, action):
    return client.post(f"/help-requests/{help_request['id']}/{action}")


def list_statuses(client):
    return [item["status"] for item in client.get("/help-requests").json()["results"]]
