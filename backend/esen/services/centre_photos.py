"""A centre's public photos. Unlike attachments, they need no signed link."""

import asyncio
import hashlib
from uuid import UUID, uuid4, uuid5

from sqlalchemy import bindparam
from sqlmodel import col, select

from esen.errors import NotFoundError, UnsupportedFileError
from esen.models.attachments import AttachmentKind
from esen.models.centres import Centre, CentrePhoto
from esen.services.centre_editing import get_own_row, lock_centre, require_capacity
from esen.services.file_deletion import schedule_file_deletion
from esen.services.media import prepare_media
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction

PUBLIC_STORAGE_KEY = (
    select(col(CentrePhoto.storage_key))
    .join_from(CentrePhoto, Centre)
    .where(col(CentrePhoto.id) == bindparam("photo_id"), col(Centre.suspended_at).is_(None))
)


def get_photo_url(photo_id: UUID) -> str:
    return f"/centre-photos/{photo_id}"


async def read_photo(runtime: Runtime, photo_id: UUID) -> bytes:
    photo = await runtime.database.fetch_one(PUBLIC_STORAGE_KEY, photo_id=photo_id)
    if photo is None:
        raise NotFoundError(f"CentrePhoto {photo_id} not found")
    return await runtime.gateways.file_storage.read(photo["storage_key"])


async def add_photo(transaction: Transaction, centre_id: UUID, content: bytes) -> None:
    media = await asyncio.to_thread(prepare_media, content)
    if media.kind != AttachmentKind.IMAGE:
        raise UnsupportedFileError(f"file is {media.mime}; a centre photo must be an image")
    # The id derives from the content, so a repeated upload adds nothing.
    photo_id = uuid5(centre_id, hashlib.sha256(media.content).hexdigest())
    await lock_centre(transaction, centre_id)
    if await transaction.session.get(CentrePhoto, photo_id) is not None:
        return
    await require_capacity(transaction, centre_id, CentrePhoto)
    _, last_position = await _get_position_range(transaction, centre_id)
    photo = CentrePhoto(
        id=photo_id, centre_id=centre_id, position=last_position + 1, storage_key=uuid4().hex
    )
    await transaction.runtime.gateways.file_storage.write(photo.storage_key, media.content)
    await transaction.insert(photo)


async def set_cover_photo(transaction: Transaction, centre_id: UUID, photo_id: UUID) -> None:
    await lock_centre(transaction, centre_id)
    photo = await get_own_row(transaction, centre_id, CentrePhoto, photo_id)
    first_position, _ = await _get_position_range(transaction, centre_id)
    photo.position = first_position - 1


async def delete_photo(transaction: Transaction, centre_id: UUID, photo_id: UUID) -> None:
    await lock_centre(transaction, centre_id)
    photo = await get_own_row(transaction, centre_id, CentrePhoto, photo_id)
    await transaction.session.delete(photo)
    await schedule_file_deletion(transaction, [photo.storage_key])


async def _get_position_range(transaction: Transaction, centre_id: UUID) -> tuple[int, int]:
    positions = await transaction.session.exec(
        select(col(CentrePhoto.position)).where(col(CentrePhoto.centre_id) == centre_id)
    )
    ordered = sorted(positions) or [0]
    return ordered[0], ordered[-1]
