import re

import pytest
from django.apps import apps
from django.conf import settings as django_settings
from django.test import Client
from pytest_django import Settings


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
def test_names_the_operator(client: Client, settings: Settings, path: str) -> None:
    settings.OPERATOR_NAME, settings.OPERATOR_EMAIL = "Lark & Co", "help@lark.example"

    html = client.get(path).text

    assert "Lark &amp; Co" in html
    assert "mailto:help@lark.example" in html


def test_the_notice_states_the_enforced_retention(client: Client) -> None:
    periods = re.findall(r"\d+ (?:days|hours)", client.get("/privacy").text)

    assert periods == ["180 days", "90 days", "30 days", "24 hours"]


def test_the_data_inventory_lists_every_model() -> None:
    inventory = (django_settings.BASE_DIR.parent / "docs" / "privacy.md").read_text()

    model_names = [model.__name__ for model in apps.get_models()]

    assert [name for name in model_names if f"`{name}`" not in inventory] == []
