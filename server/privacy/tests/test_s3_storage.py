"""Exports with `S3_BUCKET_NAME` set. moto answers boto3's requests inside this process."""

import runpy
from collections.abc import Iterator
from typing import Any

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.test import Client
from moto import mock_aws
from pytest_django import Settings

from households.models import Household
from privacy.tasks import delete_expired_exports
from testing.clients import ApiClient
from testing.confirmation import request_confirmation


@pytest.fixture(autouse=True)
def bucket(
    isolate_file_storage: None,
    settings: Settings,
    monkeypatch: pytest.MonkeyPatch,
    closed_port: int,
) -> Iterator[Any]:
    endpoint_url = f"http://127.0.0.1:{closed_port}"
    monkeypatch.setenv("MOTO_S3_CUSTOM_ENDPOINTS", endpoint_url)
    monkeypatch.setenv("S3_ENDPOINT_URL", endpoint_url)
    monkeypatch.setenv("S3_BUCKET_NAME", "lullwing")
    monkeypatch.setenv("S3_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", "test")
    with mock_aws():
        values = runpy.run_path(settings.BASE_DIR / "config/settings/services.py")
        settings.STORAGES = values["STORAGES"]
        bucket = default_storage.bucket  # type: ignore[attr-defined]
        bucket.create()
        yield bucket


@pytest.fixture
def export_id(owner_client: ApiClient, household: Household) -> str:
    return str(owner_client.post(f"/households/{household.id}/exports").json()["id"])


def list_keys(bucket: Any) -> list[str]:
    return [stored_object.key for stored_object in bucket.objects.all()]


def test_serves_an_export_from_the_bucket(
    client: Client, owner_client: ApiClient, household: Household, export_id: str
) -> None:
    response = client.get(owner_client.post(f"/exports/{export_id}/link").json()["url"])

    assert response.json()["household"]["name"] == household.name


@pytest.mark.usefixtures("export_id")
def test_deleting_the_household_empties_the_bucket(
    bucket: Any, owner_client: ApiClient, household: Household
) -> None:
    owner_client.post(f"/households/{household.id}/delete", request_confirmation(owner_client))

    assert list_keys(bucket) == []


def test_deletes_only_orphaned_objects(bucket: Any, export_id: str) -> None:
    default_storage.save("exports/orphan.json", ContentFile(b"{}"))

    delete_expired_exports()

    assert list_keys(bucket) == [f"exports/{export_id}.json"]
