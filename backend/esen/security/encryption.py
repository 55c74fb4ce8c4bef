import base64
import os
import re

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from esen.errors import ConfigurationError

NONCE_SIZE = 12
MIN_DISTINCT_KEY_BYTES = 16
KEY_ENTRY_PATTERN = re.compile(r"([A-Za-z0-9_-]+):([A-Za-z0-9_-]{43}=)")


def generate_key_entry() -> str:
    key = base64.urlsafe_b64encode(AESGCM.generate_key(256)).decode()
    return f"{os.urandom(3).hex()}:{key}"


class KeyRing:
    """AES-256-GCM keys from `id:base64url,...`. The first encrypts; any of them decrypts.

    A ciphertext is `key id + ":" + nonce + encrypted bytes + tag`.
    """

    def __init__(self, encryption_keys: str) -> None:
        self._ciphers: dict[bytes, AESGCM] = {}
        for index, entry in enumerate(encryption_keys.split(",")):
            match = KEY_ENTRY_PATTERN.fullmatch(entry.strip())
            if match is None:
                raise ConfigurationError(
                    f"ENCRYPTION_KEYS[{index}] is not 'id:<32 bytes, base64url>'"
                )
            key_id, key = match[1].encode(), base64.urlsafe_b64decode(match[2])
            if len(set(key)) < MIN_DISTINCT_KEY_BYTES or key_id in self._ciphers:
                raise ConfigurationError(f"ENCRYPTION_KEYS[{index}] is not random or repeats an id")
            self._ciphers[key_id] = AESGCM(key)
        active_key_id, self._active_cipher = next(iter(self._ciphers.items()))
        self.active_prefix = active_key_id + b":"

    def encrypt(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_SIZE)
        return self.active_prefix + nonce + self._active_cipher.encrypt(nonce, plaintext, None)

    def decrypt(self, ciphertext: bytes) -> bytes:
        key_id, _, payload = ciphertext.partition(b":")
        if key_id not in self._ciphers:
            raise ConfigurationError(f"ENCRYPTION_KEYS has no key with id {key_id.decode()!r}")
        return self._ciphers[key_id].decrypt(payload[:NONCE_SIZE], payload[NONCE_SIZE:], None)
