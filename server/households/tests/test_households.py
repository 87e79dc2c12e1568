import pytest
from pytest_django import DjangoAssertNumQueries, Settings

from accounts.models import User
from config import settings as production_settings
from households.models import Household
from testing.bodies import START_INSTANT, build_household
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.factories import HouseholdFactory, MemberFactory, TabletFactory


def test_creator_owns_the_household(owner: User, owner_client: ApiClient) -> None:
    body = build_household()

    assert owner_client.post("/households", body).json() == {
        **body,
        "ownerId": str(owner.id),
        "role": "owner",
        "createdAt": START_INSTANT,
        "children": [],
        "membership": {
            "plan": "trial",
            "status": "active",
            "trialEndsAt": "2027-06-23T12:00:00.000Z",
            "expiresAt": "2027-06-23T12:00:00.000Z",
            "isActive": True,
            "isCancelled": False,
        },
    }


def test_production_households_start_without_a_plan(
    owner_client: ApiClient, settings: Settings
) -> None:
    settings.INITIAL_MEMBERSHIP_FACTORY = production_settings.INITIAL_MEMBERSHIP_FACTORY

    membership = owner_client.post("/households", build_household()).json()["membership"]

    assert (membership["plan"], membership["isActive"]) == ("none", False)


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_household(owner_client: ApiClient) -> None:
    body = build_household()

    responses = run_concurrently([lambda: owner_client.post("/households", body)] * 4)

    assert {response.json()["id"] for response in responses} == {body["id"]}
    assert Household.objects.filter(name=body["name"]).count() == 1


def test_rejects_the_id_of_another_household(
    household: Household, outsider_client: ApiClient
) -> None:
    response = outsider_client.post("/households", build_household(id=str(household.id)))

    assert get_error(response) == (409, "idConflict")


def test_limits_owned_households_to_ten(owner: User, owner_client: ApiClient) -> None:
    HouseholdFactory.create_batch(9, owner=owner)

    response = owner_client.post("/households", build_household())

    assert get_error(response) == (409, "householdLimitReached")
    assert owner.owned_households.count() == 10


def test_renames_a_household(household: Household, owner_client: ApiClient) -> None:
    response = owner_client.patch(f"/households/{household.id}", {"name": " Nest 🪺 "})

    assert response.json()["name"] == "Nest 🪺"


def test_account_gives_the_role_in_each_household(owner: User, owner_client: ApiClient) -> None:
    MemberFactory.create(user=owner, household=HouseholdFactory.create())
    HouseholdFactory.create()

    households = owner_client.get("/me").json()["households"]

    assert sorted(household["role"] for household in households) == ["coparent", "owner"]


def test_account_takes_three_queries_for_any_number_of_children(
    owner: User, owner_client: ApiClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    TabletFactory.create_batch(3, child__household__owner=owner)

    with django_assert_num_queries(3):
        owner_client.get("/me")
