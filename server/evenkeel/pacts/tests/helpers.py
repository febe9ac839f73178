TUESDAY = "2027-03-23"
NEXT_TUESDAY = "2027-03-30"


def list_pacts(client):
    return client.get("/pacts").json()["results"]


def get_pact(client, pact):
    return client.get(f"/pacts/{pact['id']}").json()
