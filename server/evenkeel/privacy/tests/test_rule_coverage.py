from evenkeel.accounts.models import User
from evenkeel.couples.models import Couple
from evenkeel.privacy import purge_rules
from evenkeel.privacy.export.rules import EXPORT_RULES, OMISSION_REASON_BY_MODEL
from evenkeel.privacy.tests.helpers import list_product_models


def list_references(*target_models):
    return {
        (model, field.name)
        for model in list_product_models()
        for field in model._meta.fields
        if field.related_model in target_models
    }


def test_every_model_of_a_user_or_couple_has_an_export_rule():
    covered_models = {rule.model for rule in EXPORT_RULES} | OMISSION_REASON_BY_MODEL.keys()
    assert covered_models == {model for model, _ in list_references(User, Couple)}


def test_every_reference_to_a_user_has_a_purge_rule():
    covered_references = {
        *((model, "user") for model in purge_rules.USER_OWNED_MODELS),
        *purge_rules.REASSIGNED_REFERENCES,
        *purge_rules.ON_DELETE_REFERENCES,
    }
    assert covered_references == list_references(User)


def test_every_model_of_a_couple_has_a_purge_rule():
    covered_models = {User, *purge_rules.USER_OWNED_MODELS, *purge_rules.COUPLE_OWNED_MODELS}
    assert {model for model, _ in list_references(Couple)} <= covered_models
