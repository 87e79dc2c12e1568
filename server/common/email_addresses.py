import unicodedata

import idna


def encode_email_address(address: str) -> str:
    """Return `address` with its domain in IDNA 2008 ASCII form; raise `UnicodeError` if invalid.

    Django's own encoding is IDNA 2003, which sends mail for `straße.de` to `strasse.de`.
    """
    local_part, _, domain = address.rpartition("@")
    return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"


def normalize_email_address(address: str) -> str:
    """Return the one stored spelling of `address`: lower case, with a Unicode domain."""
    encoded_address = encode_email_address(unicodedata.normalize("NFKC", address))
    local_part, _, domain = encoded_address.rpartition("@")
    return f"{local_part.lower()}@{idna.decode(domain)}"
