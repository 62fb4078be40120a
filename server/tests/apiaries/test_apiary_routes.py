from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlmodel import select, update

from tests.accounts.factories import create_user
from tests.apiaries.factories import BERN, KASSEL, create_apiary
from tests.grid.factories import publish_uniform_weather
from trachtblick.alerts.models import AlertRule


def post_apiary(client, **fields):
    return client.post("/apiaries", json={"name": "Garten", **KASSEL, **fields})


def put_apiary(client, apiary_id, **fields):
    return client.put(f"/apiaries/{apiary_id}", json={"name": "Garten", **KASSEL, **fields})


def get_home_names(client):
    return [apiary["name"] for apiary in client.get("/apiaries").json() if apiary["isHome"]]


def count_list_statements(app, client):
    """Count the statements of GET /apiaries once its caches are filled."""
    client.get("/apiaries")
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.context.engine, "before_cursor_execute", record_statement)
    client.get("/apiaries")
    return len(statements)


def test_new_user_has_no_apiaries(client):
    assert client.get("/apiaries").json() == []


def test_first_apiary_becomes_home_and_has_its_cells_gts(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4)

    response = post_apiary(client)

    assert response.status_code == 201
    apiary = response.json()
    assert (apiary["isHome"], apiary["cellId"], apiary["gts"]) == (True, "112_087", 330.0)


def test_apiary_names_its_owner(client):
    assert post_apiary(client).json()["userId"] == client.get("/account").json()["id"]


def test_apiary_in_a_cell_without_data_has_no_values(client):
    apiary = post_apiary(client, elevationM=400).json()

    assert (apiary["gts"], apiary["nextBloomPlantId"]) == (None, None)
    assert [plant["bloomWindow"] for plant in apiary["plants"]] == [None] * 14


def test_list_is_in_order_of_creation(client):
    for name in "CABED":
        post_apiary(client, name=name)

    assert [apiary["name"] for apiary in client.get("/apiaries").json()] == list("CABED")


def test_list_of_20_apiaries_needs_two_statements(app, client, session, user):
    for index in range(20):
        create_apiary(session, user, lat=49 + index / 5, elevation_m=300)

    assert count_list_statements(app, client) == 2


def test_create_apiary_rejects_21st(client, session, user):
    for _ in range(20):
        create_apiary(session, user)

    response = post_apiary(client)

    assert (response.status_code, response.json()["code"]) == (409, "apiary_limit_reached")


def test_40_concurrent_creates_leave_20_apiaries_and_one_home(client):
    with ThreadPoolExecutor(40) as executor:
        responses = list(executor.map(lambda i: post_apiary(client, isHome=i % 2 == 0), range(40)))

    assert sorted(response.status_code for response in responses) == [201] * 20 + [409] * 20
    assert sorted(a["isHome"] for a in client.get("/apiaries").json()) == [False] * 19 + [True]


def test_create_apiary_rejects_position_outside_coverage(client):
    response = post_apiary(client, lat=48.85, lon=2.35)

    assert (response.status_code, response.json()["code"]) == (422, "outside_coverage")


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "   "},
        {"name": "x" * 41},
        {"name": "a\x00b"},
        {"note": "x" * 1001},
        {"lat": 91},
        {"elevationM": 9000},
    ],
)
def test_create_apiary_rejects_invalid_field(client, fields):
    response = post_apiary(client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_name_is_trimmed_before_its_length_is_checked(client):
    assert post_apiary(client, name=f" {'ä' * 40} ").json()["name"] == "ä" * 40


def test_retried_create_of_the_20th_apiary_succeeds_without_duplicate(client, session, user):
    for _ in range(19):
        create_apiary(session, user)
    apiary_id = str(uuid4())
    post_apiary(client, id=apiary_id)

    response = post_apiary(client, id=apiary_id)

    assert (response.status_code, response.json()["id"]) == (201, apiary_id)
    assert len(client.get("/apiaries").json()) == 20


def test_retried_create_keeps_an_edit_made_before_the_retry(client):
    apiary_id = post_apiary(client, name="Garen").json()["id"]

    assert post_apiary(client, id=apiary_id, name="Garten").json()["name"] == "Garten"


def test_creating_a_home_unsets_the_old_home(client):
    post_apiary(client, name="A")

    post_apiary(client, name="B", isHome=True)

    assert get_home_names(client) == ["B"]


def test_setting_a_home_unsets_the_old_home(client):
    post_apiary(client, name="A")
    apiary_id = post_apiary(client, name="B").json()["id"]

    put_apiary(client, apiary_id, name="B", isHome=True)

    assert get_home_names(client) == ["B"]


def test_unsetting_the_home_promotes_the_oldest_other_apiary(client):
    apiary_ids = [post_apiary(client, name=name).json()["id"] for name in "ABC"]

    put_apiary(client, apiary_ids[0], name="A", isHome=False)

    assert get_home_names(client) == ["B"]


def test_only_apiary_stays_home(client):
    apiary_id = post_apiary(client).json()["id"]

    assert put_apiary(client, apiary_id, isHome=False).json()["isHome"] is True


def test_deleting_the_home_promotes_the_oldest_remaining_apiary(client):
    apiary_ids = [post_apiary(client, name=name, isHome=True).json()["id"] for name in "ABC"]

    response = client.delete(f"/apiaries/{apiary_ids[2]}")

    assert response.status_code == 204
    assert get_home_names(client) == ["A"]


def test_update_keeps_omitted_fields(client):
    apiary_id = post_apiary(client, elevationM=300, note="Am Bach").json()["id"]
    post_apiary(client)

    apiary = put_apiary(client, apiary_id, name="Wiese").json()

    assert (apiary["elevationM"], apiary["note"], apiary["isHome"]) == (300, "Am Bach", True)


def test_move_clears_the_elevation(client):
    apiary_id = post_apiary(client, elevationM=300).json()["id"]

    apiary = put_apiary(client, apiary_id, **BERN).json()

    assert (apiary["cellId"], apiary["elevationM"]) == ("064_071", None)


def test_move_takes_a_new_elevation(client):
    apiary_id = post_apiary(client, elevationM=300).json()["id"]

    assert put_apiary(client, apiary_id, **BERN, elevationM=540).json()["elevationM"] == 540


def test_move_outside_coverage_changes_nothing(client):
    apiary = post_apiary(client, elevationM=300).json()

    response = put_apiary(client, apiary["id"], name="Paris", lat=48.85, lon=2.35)

    assert response.json()["code"] == "outside_coverage"
    assert client.get(f"/apiaries/{apiary['id']}").json() == apiary


def test_list_omits_another_users_apiary(client, session):
    create_apiary(session, create_user(session))

    assert client.get("/apiaries").json() == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PUT", ""),
        ("DELETE", ""),
        ("GET", "/bloom-records"),
        ("PUT", "/bloom-records/cherry/2026"),
        ("DELETE", "/bloom-records/cherry/2026"),
    ],
)
def test_another_users_apiary_is_not_found(client, session, method, suffix):
    apiary = create_apiary(session, create_user(session))
    body = {"name": "Garten", **KASSEL, "date": "2026-04-12"}

    response = client.request(method, f"/apiaries/{apiary.id}{suffix}", json=body)

    assert response.status_code == 404


def test_create_with_another_users_id_leaves_that_apiary_unchanged(client, session):
    apiary = create_apiary(session, create_user(session), name="Original")

    response = post_apiary(client, id=str(apiary.id))

    session.refresh(apiary)
    assert (response.status_code, apiary.name) == (404, "Original")


def test_retried_create_leaves_one_rule_per_main_plant(client, session):
    apiary_id = post_apiary(client).json()["id"]

    post_apiary(client, id=apiary_id)

    assert sorted(session.exec(select(AlertRule.plant_id))) == [
        "black_locust",
        "cherry",
        "dandelion",
        "goat_willow",
        "linden",
        "rapeseed",
    ]


@pytest.mark.parametrize(("position", "expected_season"), [(BERN, None), ({"lat": 51.301}, 2026)])
def test_only_a_move_to_another_cell_resets_the_rules(client, session, position, expected_season):
    apiary_id = post_apiary(client).json()["id"]
    session.exec(update(AlertRule).values(last_fired_season=2026))
    session.commit()

    put_apiary(client, apiary_id, **position)

    assert set(session.exec(select(AlertRule.last_fired_season))) == {expected_season}
