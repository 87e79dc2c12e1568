from hashlib import sha256

from django.utils.crypto import salted_hmac


def hash_token(token: str) -> str:
    """Hash a random token of at least 128 bits, which needs no key to resist guessing."""
    return sha256(token.encode(errors="replace")).hexdigest()


def hash_with_key(value: str, *, purpose: str) -> str:
    """Hash a guessable value with `SECRET_KEY`, so that a database dump does not reveal it."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
