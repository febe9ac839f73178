def list_unread_kinds(client):
    return [item["kind"] for item in _list_unread_items(client)]


def list_unread_ids(client):
    return [item["itemId"] for item in _list_unread_items(client)]


def _list_unread_items(client):
    return client.get("/unread-items").json()["results"]
