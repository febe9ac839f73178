from datetime import date

from evenkeel.date_ideas.recommendation import Cost, Partner, recommend_date_ideas
from evenkeel.date_ideas.recommendation.catalog import load_catalog

JANUARY = date(2027, 1, 15)
JULY = date(2027, 7, 15)
IDEAS_BY_KEY = {idea.key: idea for idea in load_catalog()}
PRESET_INTERESTS = [
    "Cooking",
    "Eating out",
    "Coffee",
    "Movies",
    "Music",
    "Books",
    "Art",
    "Museums",
    "Theater",
    "Dancing",
    "Hiking",
    "Nature",
    "Cycling",
    "Sports",
    "Fitness",
    "Board games",
    "Video games",
    "Crafts",
    "Gardening",
    "Photography",
    "Travel",
    "Animals",
    "Wellness",
    "History",
]


def build_partners(ana_interests, sam_interests):
    return [Partner("Ana", ana_interests), Partner("Sam", sam_interests)]


def recommend_ideas(**overrides):
    defaults = {
        "partners": build_partners(["Cooking"], ["Music"]),
        "budget": Cost.LOW,
        "city": "Chicago",
        "timezone": "America/Chicago",
        "local_date": JANUARY,
        "excluded_keys": [],
        "seed": 1,
    }
    return recommend_date_ideas(**defaults | overrides)


def recommend_keys(**overrides):
    return [idea.key for idea in recommend_ideas(**overrides)]
