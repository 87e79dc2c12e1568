"""A certificate chain of the shape that Apple's library requires, with an OCSP responder."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.x509 import ocsp
from cryptography.x509.oid import AuthorityInformationAccessOID

from common.clock import get_current_time

DER = serialization.Encoding.DER
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


@dataclass(frozen=True)
class KeyPair:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


class CertificateChain:
    def __init__(self, ocsp_url: str) -> None:
        self.ocsp_url = ocsp_url
        self.root = self.issue_certificate("Root", None, INTERMEDIATE_OID)
        self.intermediate = self.issue_certificate("Intermediate", self.root, INTERMEDIATE_OID)
        self.leaf = self.issue_certificate("Leaf", self.intermediate, LEAF_OID)

    def issue_certificate(self, name: str, issuer: KeyPair | None, marker_oid: str) -> KeyPair:
        key = ec.generate_private_key(ec.SECP256R1())
        issuer_key = issuer.key if issuer else key
        subject = x509.Name.from_rfc4514_string(f"CN=Test {name}")
        is_ca = marker_oid != LEAF_OID
        builder = x509.CertificateBuilder(
            issuer_name=issuer.certificate.subject if issuer else subject,
            subject_name=subject,
            public_key=key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=get_current_time().replace(tzinfo=None) - timedelta(days=1),
            not_valid_after=get_current_time().replace(tzinfo=None) + timedelta(days=1000),
        )
        responder = x509.AccessDescription(
            AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(self.ocsp_url)
        )
        for extension, is_critical in (
            (x509.BasicConstraints(is_ca, None), True),
            (x509.KeyUsage(True, False, False, False, False, is_ca, is_ca, False, False), True),
            (x509.SubjectKeyIdentifier.from_public_key(key.public_key()), False),
            (x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False),
            (x509.AuthorityInformationAccess([responder]), False),
            (x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00"), False),
        ):
            builder = builder.add_extension(extension, is_critical)
        return KeyPair(key, builder.sign(issuer_key, hashes.SHA256()))

    def sign_payload(self, payload: dict[str, Any]) -> str:
        pairs = (self.leaf, self.intermediate, self.root)
        x5c = [b64encode(pair.certificate.public_bytes(DER)).decode() for pair in pairs]
        return jwt.encode(payload, self.leaf.key, "ES256", headers={"x5c": x5c})

    def handle_ocsp_request(self, body: bytes) -> tuple[int, bytes]:
        subject, issuer = {
            self.leaf.certificate.serial_number: (self.leaf, self.intermediate),
            self.intermediate.certificate.serial_number: (self.intermediate, self.root),
        }[ocsp.load_der_ocsp_request(body).serial_number]
        builder = ocsp.OCSPResponseBuilder().add_response(
            cert=subject.certificate,
            issuer=issuer.certificate,
            algorithm=hashes.SHA256(),
            cert_status=ocsp.OCSPCertStatus.GOOD,
            this_update=get_current_time(),
            next_update=get_current_time() + timedelta(days=1),
            revocation_time=None,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
        return 200, builder.sign(issuer.key, hashes.SHA256()).public_bytes(DER)


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> bytes:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
