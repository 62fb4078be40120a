import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.alerts.factories import create_rule, load_alerts, publish_gts
from tests.apiaries.factories import BERN, KASSEL, create_apiary
from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.grid.cells import find_cell_id

BERN_CELL_IDS = [find_cell_id(**BERN)]


def build_update(apiary, **fields):
    defaults = {"plantId": "dandelion", "enabled": True, "channels": ["inapp"]}
    return {"apiaryId": str(apiary.id)} | defaults | fields


def get_enabled_channels(client, headers):
    rules = client.get("/alerts", headers=headers).json()
    return {rule["plantId"]: rule["channels"] for rule in rules if rule["enabled"]}


def move_to_bern(client, headers, apiary):
    response = client.put(f"/apiaries/{apiary.id}", json={"name": "Bern"} | BERN, headers=headers)
    assert response.status_code == 200


def test_get_alerts_lists_every_plant_of_each_apiary(client, session, user, headers):
    for _ in range(2):
        create_apiary(session, user)

    assert len(client.get("/alerts", headers=headers).json()) == 28


def test_rule_ids_are_distinct(client, session, user, headers):
    for _ in range(2):
        create_apiary(session, user)

    assert len({rule["id"] for rule in client.get("/alerts", headers=headers).json()}) == 28


def test_enabling_a_rule_keeps_its_id(client, apiary, headers):
    expected_ids = [rule["id"] for rule in client.get("/alerts", headers=headers).json()]

    rules = client.put("/alerts", json=[build_update(apiary)], headers=headers).json()

    assert [rule["id"] for rule in rules] == expected_ids


def test_new_apiary_has_main_plants_on_default_channel(app, client, session):
    headers = create_auth_headers(app, create_user(session, default_channel="push"))

    client.post("/apiaries", json={"name": "Garten"} | KASSEL, headers=headers)

    assert get_enabled_channels(client, headers) == {
        "goat_willow": ["push"],
        "dandelion": ["push"],
        "cherry": ["push"],
        "rapeseed": ["push"],
        "black_locust": ["push"],
        "linden": ["push"],
    }


def test_put_alerts_changes_only_the_given_rules(client, session, apiary, headers):
    create_rule(session, apiary, "cherry")
    update = build_update(apiary, channels=["inapp", "push", "push"])

    client.put("/alerts", json=[update], headers=headers)

    assert get_enabled_channels(client, headers) == {
        "dandelion": ["push", "inapp"],
        "cherry": ["inapp"],
    }


def test_put_alerts_applies_nothing_with_another_users_apiary(client, session, apiary, headers):
    other_apiary = create_apiary(session, create_user(session))
    updates = [build_update(apiary), build_update(other_apiary)]

    response = client.put("/alerts", json=updates, headers=headers)

    assert response.status_code == 404
    assert get_enabled_channels(client, headers) == {}


def test_email_channel_needs_verified_address(app, client, session):
    user = create_user(session, email_verified=False)
    update = build_update(create_apiary(session, user), channels=["email"])

    response = client.put("/alerts", json=[update], headers=create_auth_headers(app, user))

    assert (response.status_code, response.json()["code"]) == (409, "email_not_verified")


@pytest.mark.parametrize("fields", [{"channels": []}, {"channels": ["sms"]}, {"plantId": "rose"}])
def test_put_alerts_rejects_invalid_rule(client, apiary, headers, fields):
    response = client.put("/alerts", json=[build_update(apiary, **fields)], headers=headers)

    assert response.status_code == 422


def test_enabling_a_passed_threshold_fires_nothing(client, engine, session, clock, apiary, headers):
    publish_gts(session, clock, 133)

    client.put("/alerts", json=[build_update(apiary)], headers=headers)

    assert evaluate_alerts(engine, clock) == 0


def test_enabling_after_bloom_start_fires_nothing(client, engine, session, clock, apiary, headers):
    publish_gts(session, clock, 335)

    client.put("/alerts", json=[build_update(apiary)], headers=headers)

    assert evaluate_alerts(engine, clock) == 0


def test_channel_change_keeps_a_due_alert(client, engine, session, clock, apiary, headers):
    create_rule(session, apiary)
    publish_gts(session, clock, 133)

    client.put("/alerts", json=[build_update(apiary, channels=["push"])], headers=headers)

    assert evaluate_alerts(engine, clock) == 1


def test_new_apiary_fires_only_thresholds_still_ahead(client, engine, session, clock, headers):
    publish_gts(session, clock, 190)
    client.post("/apiaries", json={"name": "Garten"} | KASSEL, headers=headers)
    publish_gts(session, clock, 201)

    evaluate_alerts(engine, clock)

    assert load_alerts(session) == [("rapeseed", "reached")]


def test_move_to_a_colder_cell_fires_again(client, engine, session, clock, apiary, headers):
    create_rule(session, apiary)
    publish_gts(session, clock, 133)
    publish_gts(session, clock, 100, cell_ids=BERN_CELL_IDS)
    evaluate_alerts(engine, clock)

    move_to_bern(client, headers, apiary)
    publish_gts(session, clock, 133, cell_ids=BERN_CELL_IDS)
    evaluate_alerts(engine, clock)

    assert load_alerts(session) == [("dandelion", "reached"), ("dandelion", "reached")]


def test_move_to_a_warmer_cell_fires_nothing(client, engine, session, clock, apiary, headers):
    create_rule(session, apiary)
    publish_gts(session, clock, 100)
    publish_gts(session, clock, 133, cell_ids=BERN_CELL_IDS)

    move_to_bern(client, headers, apiary)

    assert evaluate_alerts(engine, clock) == 0


def test_deleting_an_apiary_removes_its_alerts(client, engine, session, clock, apiary, headers):
    create_rule(session, apiary)
    publish_gts(session, clock, 133)
    evaluate_alerts(engine, clock)

    client.delete(f"/apiaries/{apiary.id}", headers=headers)

    assert load_alerts(session) == []
    assert client.get("/alerts", headers=headers).json() == []
