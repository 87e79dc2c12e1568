import json
from collections.abc import Iterator
from pathlib import Path
from threading import Thread
from typing import Any

import pytest
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pytest_django import Settings

from dev.memberships import set_membership
from households.models import Household
from purchases.tests.certificates import DER, CertificateChain, encode_private_key
from purchases.tests.http_server import StoreServer
from purchases.tests.stores import FakeAppStore, FakeGooglePlay


@pytest.fixture(autouse=True)
def remove_membership(household: Household) -> None:
    set_membership(household_id=household.id, plan="none")


@pytest.fixture(autouse=True)
def remove_store_credentials(settings: Settings) -> None:
    settings.APPLE_APP_ID, settings.GOOGLE_SERVICE_ACCOUNT_FILE = None, ""


@pytest.fixture
def store_server(monkeypatch: pytest.MonkeyPatch) -> Iterator[StoreServer]:
    monkeypatch.setenv("no_proxy", "*")
    with StoreServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def app_store(
    store_server: StoreServer,
    household: Household,
    settings: Settings,
    tmp_path: Path,
    monkeypatch: pytest.MonkeyPatch,
) -> FakeAppStore:
    chain = CertificateChain(f"{store_server.url}/ocsp")
    store_server.handlers["/ocsp"] = chain.handle_ocsp_request
    root_file, key_file = tmp_path / "root.cer", tmp_path / "key.p8"
    root_file.write_bytes(chain.root.certificate.public_bytes(DER))
    key_file.write_bytes(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    settings.APPLE_APP_ID, settings.APPLE_ISSUER_ID, settings.APPLE_KEY_ID = 1234, "issuer", "key"
    settings.APPLE_PRIVATE_KEY_FILE, settings.APPLE_ROOT_CERTIFICATE_FILES = key_file, [root_file]

    # The library has no option for its base URL.
    def get_loopback_url(client: Any, path: str) -> str:
        environment = "Sandbox" if "sandbox" in client._base_url else "Production"
        return f"{store_server.url}/{environment}{path}"

    monkeypatch.setattr(AppStoreServerAPIClient, "_get_full_url", get_loopback_url)
    return FakeAppStore(store_server, chain, str(household.id))


@pytest.fixture(scope="session")
def service_account_key() -> str:
    return encode_private_key(rsa.generate_private_key(65537, 2048)).decode()


@pytest.fixture
def google_play(
    store_server: StoreServer,
    household: Household,
    settings: Settings,
    tmp_path: Path,
    service_account_key: str,
) -> FakeGooglePlay:
    service_account = {
        "client_email": "verifier@example.com",
        "private_key": service_account_key,
        "token_uri": f"{store_server.url}/token",
    }
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(service_account))
    settings.GOOGLE_SERVICE_ACCOUNT_FILE = str(account_file)
    settings.GOOGLE_PLAY_API_URL = f"{store_server.url}/"
    store_server.set_json_response("/token", {"access_token": "access-token", "expires_in": 3600})
    return FakeGooglePlay(store_server, str(household.id))
