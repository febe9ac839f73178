from datetime import timedelta

from django.utils import timezone

from testing.entries import log_entry

TITLES = ("Cooked dinner", "Laundry", "Mowed the lawn", "Paid the bills", "Walked the dog")


def log_last_week(client, entry_count=3, age=timedelta(days=3)):
    for title in TITLES[:entry_count]:
        log_entry(client, title=title, doneAt=timezone.now() - age)


def list_stories(client):
    return client.get("/stories").json()["results"]


def list_statuses(client):
    return [story["status"] for story in list_stories(client)]
