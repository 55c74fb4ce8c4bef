import base64
import os
import re

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

NONCE_SIZE = 12
KEY_ENTRY_PATTERN = re.compile(r"([A-Za-z0-9_-]+):([A-Za-z0-9_-]{43}=)")


class KeyRing:
    """AES-256-GCM keys from `id:base64url,...`. The first encrypts; any of them decrypts.

    A ciphertext is `key id + ":" + nonce + encrypted bytes + tag`.
    """

    def __init__(self, encryption_keys: str) -> None:
        self._ciphers: dict[bytes, AESGCM] = {}
        for index, entry in enumerate(encryption_keys.split(",")):
            match = KEY_ENTRY_PATTERN.fullmatch(entry.strip())
            if match is None:
                raise ValueError(f"ENCRYPTION_KEYS entry {index} is not 'id:<32 bytes, base64url>'")
            self._ciphers[match[1].encode()] = AESGCM(base64.urlsafe_b64decode(match[2]))
        self.active_key_id = next(iter(self._ciphers))

    def encrypt(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_SIZE)
        encrypted = self._ciphers[self.active_key_id].encrypt(nonce, plaintext, None)
        return self.active_key_id + b":" + nonce + encrypted

    def decrypt(self, ciphertext: bytes) -> bytes:
        key_id, _, payload = ciphertext.partition(b":")
        if key_id not in self._ciphers:
            raise ValueError(f"ENCRYPTION_KEYS has no key with id {key_id.decode()!r}")
        return self._ciphers[key_id].decrypt(payload[:NONCE_SIZE], payload[NONCE_SIZE:], None)
