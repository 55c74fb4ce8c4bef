import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import fsspec

from esen.errors import ServiceUnavailableError
from esen.security.encryption import KeyRing


class FileStorage:
    """Encrypted files in the directory or S3-compatible bucket at an fsspec URL."""

    def __init__(self, storage_url: str, key_ring: KeyRing) -> None:
        self._files = fsspec.get_mapper(storage_url)
        self._key_ring = key_ring

    async def write(self, storage_key: str, content: bytes) -> None:
        await asyncio.to_thread(self._encrypt_and_write, storage_key, content)

    async def read(self, storage_key: str) -> bytes:
        return await asyncio.to_thread(self._read_and_decrypt, storage_key)

    async def delete(self, storage_key: str) -> None:
        """Succeeds when the file is already absent."""
        with _translate_store_errors(), suppress(FileNotFoundError):
            await asyncio.to_thread(self._files.fs.rm_file, f"{self._files.root}/{storage_key}")

    async def reencrypt(self, storage_key: str) -> None:
        """Does nothing when the file already has the active key."""
        await asyncio.to_thread(self._replace_ciphertext, storage_key)

    def _replace_ciphertext(self, storage_key: str) -> None:
        path, prefix = f"{self._files.root}/{storage_key}", self._key_ring.active_prefix
        if self._files.fs.cat_file(path, start=0, end=len(prefix)) != prefix:
            # Moved into place, so that an interrupted run leaves the old file whole.
            content = self._read_and_decrypt(storage_key)
            self._encrypt_and_write(f"{storage_key}.new", content)
            self._files.fs.mv(f"{path}.new", path)

    def _encrypt_and_write(self, storage_key: str, content: bytes) -> None:
        ciphertext = self._key_ring.encrypt(content)
        with _translate_store_errors():
            self._files[storage_key] = ciphertext

    def _read_and_decrypt(self, storage_key: str) -> bytes:
        with _translate_store_errors():
            ciphertext = self._files[storage_key]
        return self._key_ring.decrypt(ciphertext)


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:  # Each fsspec backend has its own exception classes.
        raise ServiceUnavailableError(f"The file store failed: {type(error).__name__}") from error
