from uuid import uuid4

from django.utils import timezone


def build_pact_body(user, **fields):
    """A pact that `user` owns: Tuesday at 15:00, with an alert 30 minutes before."""
    return {
        "id": str(uuid4()),
        "coupleId": str(user.current_couple_id),
        "title": "School pickup",
        "ownerUserId": str(user.id),
        "weekdays": [2],
        "time": "15:00",
        "alertLeadMin": 30,
        "minutes": 40,
        **fields,
    }


def propose_pact(client, **fields):
    response = client.post("/pacts", build_pact_body(client.user, **fields))
    assert response.status_code == 201, response.json()
    return response.json()


def post_pact_action(client, pact, action, **body):
    return client.post(f"/pacts/{pact['id']}/{action}", {"revision": pact["revision"], **body})


def make_active_pact(proposer_client, partner_client, **fields):
    return post_pact_action(partner_client, propose_pact(proposer_client, **fields), "agree").json()


def edit_pact(client, pact, **changes):
    return client.patch(f"/pacts/{pact['id']}", {"revision": pact["revision"], **changes})


def complete_occurrence(client, pact, date, **fields):
    body = {
        "id": str(uuid4()),
        "coupleId": pact["coupleId"],
        "pactId": pact["id"],
        "date": date,
        "title": pact["title"],
        "minutes": pact["minutes"],
        "doneAt": timezone.now().isoformat(),
    }
    return client.post("/pact-completions", body | fields)


def list_occurrences(client):
    return client.get("/pact-occurrences").json()["results"]
