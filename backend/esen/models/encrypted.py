"""Column types that store AES-GCM ciphertext. They cannot be filtered or sorted in SQL."""

import json
from typing import Any
from weakref import WeakKeyDictionary

from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from esen.security.encryption import KeyRing

# The dialect is the only per-engine object that SQLAlchemy passes to a column type.
_key_rings: WeakKeyDictionary[Dialect, KeyRing] = WeakKeyDictionary()


def register_key_ring(dialect: Dialect, key_ring: KeyRing) -> None:
    _key_rings[dialect] = key_ring


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _key_rings[dialect].encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else _key_rings[dialect].decrypt(value).decode()


class EncryptedJson(TypeDecorator[Any]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        return None if value is None else _key_rings[dialect].encrypt(json.dumps(value).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        return None if value is None else json.loads(_key_rings[dialect].decrypt(value))
