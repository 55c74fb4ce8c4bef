"""Stored files are deleted through a queue table, so a file store outage leaves no orphan."""

from collections.abc import Collection

from sqlmodel import select

from esen.models.attachments import PendingFileDeletion
from esen.services.transaction import Transaction, open_transaction

DELETION_BATCH_SIZE = 1000


async def schedule_file_deletion(transaction: Transaction, storage_keys: Collection[str]) -> None:
    async def process_queue() -> None:
        async with open_transaction(transaction.runtime) as deletion_transaction:
            await delete_pending_files(deletion_transaction)

    if storage_keys:
        await transaction.insert(*(PendingFileDeletion(storage_key=key) for key in storage_keys))
        transaction.run_after_commit(process_queue)


async def delete_pending_files(transaction: Transaction) -> None:
    deletions = await transaction.session.exec(
        select(PendingFileDeletion).limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    )
    for deletion in deletions.all():
        await transaction.runtime.gateways.file_storage.delete(deletion.storage_key)
        await transaction.session.delete(deletion)
