from functools import partial
from typing import Any

import pytest

from households.models import Child
from testing.bodies import build_schedule
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently

BEDTIMES = build_schedule()["bedtimes"]


@pytest.fixture
def path(child: Child) -> str:
    return f"/children/{child.id}/schedule"


def test_saves_every_field_as_the_next_revision(owner_client: ApiClient, path: str) -> None:
    schedule = build_schedule(
        playMinutes=120,
        breakMinutes=3,
        headsUpMinutes=15,
        bedtimes={**BEDTIMES, "friday": "00:30", "saturday": None},
        timeZone="America/New_York",
        learningOn=False,
        activityTypes=["quiz"],
        voiceOn=False,
        timeRequestsOn=True,
        nextActivityCards=["snack", "ball"],
        bedtimeSteps=["teeth", "bath", "lightsOut"],
        stillRobotOn=True,
        plainSceneOn=True,
        digitsHidden=True,
        slowSpeechOn=True,
        quietLookOn=False,
    )

    owner_client.put(path, schedule)

    assert owner_client.get(path).json() == {**schedule, "revision": 2}


@pytest.mark.parametrize(
    ("overrides", "field", "code"),
    [
        ({"headsUpMinutes": 1}, "headsUpMinutes", "minValue"),
        ({"headsUpMinutes": 16}, "headsUpMinutes", "maxValue"),
        ({"headsUpMinutes": 10, "playMinutes": 10}, "headsUpMinutes", "notShorterThanPlay"),
        ({"playMinutes": 9}, "playMinutes", "minValue"),
        ({"playMinutes": 121}, "playMinutes", "maxValue"),
        ({"playMinutes": 10.5}, "playMinutes", "invalid"),
        ({"breakMinutes": 2}, "breakMinutes", "minValue"),
        ({"breakMinutes": 31}, "breakMinutes", "maxValue"),
        ({"bedtimes": {**BEDTIMES, "monday": "24:00"}}, "bedtimes.monday", "invalid"),
        ({"timeZone": "Europe/Nowhere"}, "timeZone", "invalid"),
        ({"activityTypes": []}, "activityTypes", "noSuitableActivityType"),
        ({"activityTypes": ["quiz", "chess"]}, "activityTypes.1", "invalidChoice"),
        ({"bedtimeSteps": ["bath", "bath"]}, "bedtimeSteps", "duplicate"),
        (
            {"bedtimeSteps": ["bath", "toilet", "teeth", "story", "song"]},
            "bedtimeSteps",
            "maxLength",
        ),
    ],
)
def test_rejects_an_invalid_schedule_and_saves_nothing(
    owner_client: ApiClient, path: str, overrides: dict[str, Any], field: str, code: str
) -> None:
    response = owner_client.put(path, build_schedule(**overrides))

    assert response.json()["fields"] == {field: code}
    assert owner_client.get(path).json() == build_schedule()


@pytest.mark.parametrize(
    ("age", "is_learning_on", "expected_status"), [(5, True, 400), (6, True, 200), (5, False, 200)]
)
def test_word_search_alone_needs_age_six_while_learning_is_on(
    owner_client: ApiClient, path: str, age: int, is_learning_on: bool, expected_status: int
) -> None:
    Child.objects.update(age=age)
    schedule = build_schedule(activityTypes=["wordsearch"], learningOn=is_learning_on)

    assert owner_client.put(path, schedule).status_code == expected_status


def test_rejects_a_save_over_a_newer_revision(
    owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    owner_client.put(path, build_schedule(playMinutes=45))

    response = tablet_client.put(path, build_schedule(playMinutes=60))

    assert get_error(response) == (409, "revisionConflict")
    assert owner_client.get(path).json()["playMinutes"] == 45


def test_a_retry_succeeds_without_another_revision(owner_client: ApiClient, path: str) -> None:
    owner_client.put(path, build_schedule(playMinutes=45))

    assert owner_client.put(path, build_schedule(playMinutes=45)).json()["revision"] == 2


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_saves_wins(owner_client: ApiClient, path: str) -> None:
    saves = [partial(owner_client.put, path, build_schedule(playMinutes=n)) for n in (40, 50, 60)]

    responses = run_concurrently(saves)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_an_edit_waits_for_an_offline_tablet(
    owner_client: ApiClient, tablet_client: ApiClient, path: str
) -> None:
    owner_client.put(path, build_schedule(playMinutes=45))

    assert tablet_client.get("/tablet/commands").json()["configVersion"] == 2
    assert tablet_client.get("/tablet/config").json()["schedule"]["playMinutes"] == 45


def test_an_edit_leaves_a_siblings_config_unchanged(
    owner_client: ApiClient, sibling_tablet_client: ApiClient, path: str
) -> None:
    owner_client.put(path, build_schedule(playMinutes=45))

    assert sibling_tablet_client.get("/tablet/config").json()["configVersion"] == 1
