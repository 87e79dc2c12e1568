from typing import Any

import pytest

from households.models import Child, Household
from schedules.models import Schedule
from testing.bodies import build_child
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.factories import ChildFactory


@pytest.fixture
def path(household: Household) -> str:
    return f"/households/{household.id}/children"


def test_creates_a_child(household: Household, owner_client: ApiClient, path: str) -> None:
    body = build_child()

    assert owner_client.post(path, body).json() == {
        "id": body["id"],
        "householdId": str(household.id),
        "nickname": "Leo",
        "age": 5,
        "hasPin": False,
        "tablet": None,
    }


def test_a_new_child_has_the_default_schedule(owner_client: ApiClient, path: str) -> None:
    child_id = owner_client.post(path, build_child()).json()["id"]

    schedule = owner_client.get(f"/children/{child_id}/schedule").json()

    assert set(schedule.pop("bedtimes").values()) == {"20:00"}
    assert schedule == {
        "revision": 1,
        "playMinutes": 30,
        "breakMinutes": 5,
        "headsUpMinutes": 5,
        "timeZone": "Asia/Tokyo",
        "learningOn": True,
        "activityTypes": ["jigsaw", "dots", "wordsearch", "quiz"],
        "voiceOn": True,
        "timeRequestsOn": False,
        "nextActivityCards": [],
        "bedtimeSteps": [],
        "stillRobotOn": False,
        "plainSceneOn": False,
        "digitsHidden": False,
        "slowSpeechOn": False,
        "quietLookOn": None,
    }


def test_a_retry_creates_no_second_child(owner_client: ApiClient, path: str) -> None:
    body = build_child()
    first_response = owner_client.post(path, body)

    assert owner_client.post(path, body).json() == first_response.json()
    assert Child.objects.count() == 1


def test_accepts_an_age_in_arabic_indic_digits(owner_client: ApiClient, path: str) -> None:
    assert owner_client.post(path, build_child(age=" ١٠ ")).json()["age"] == 10


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"age": 2}, {"age": "minValue"}),
        ({"age": 13}, {"age": "maxValue"}),
        ({"nickname": " "}, {"nickname": "blank"}),
        ({"timeZone": "Nowhere"}, {"timeZone": "invalid"}),
    ],
)
def test_rejects_an_invalid_child(
    owner_client: ApiClient, path: str, overrides: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    assert owner_client.post(path, build_child(**overrides)).json()["fields"] == expected_fields


def test_rejects_the_id_of_another_households_child(owner_client: ApiClient, path: str) -> None:
    response = owner_client.post(path, build_child(id=str(ChildFactory.create().id)))

    assert get_error(response) == (409, "idConflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_never_exceed_ten_children(
    household: Household, owner_client: ApiClient, path: str
) -> None:
    ChildFactory.create_batch(9, household=household)

    responses = run_concurrently([lambda: owner_client.post(path, build_child())] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert household.children.count() == 10


def test_an_edit_reaches_the_tablet(
    child: Child, owner_client: ApiClient, tablet_client: ApiClient
) -> None:
    owner_client.patch(f"/children/{child.id}", {"nickname": "Mimi"})

    config = tablet_client.get("/tablet/config").json()

    assert config["child"] == {"id": str(child.id), "nickname": "Mimi", "age": 7}
    assert config["configVersion"] == 2


def test_rejects_an_age_that_no_allowed_activity_suits(
    child: Child, owner_client: ApiClient
) -> None:
    Schedule.objects.update(activity_types=["wordsearch"])

    response = owner_client.patch(f"/children/{child.id}", {"age": 5})

    assert response.json()["fields"] == {"age": "noSuitableActivityType"}
