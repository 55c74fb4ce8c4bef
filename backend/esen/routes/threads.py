from uuid import UUID

from fastapi import APIRouter

from esen.routes.dependencies import CallerDep, DatabaseDep, PageDep, TransactionDep
from esen.schemas.base import Page
from esen.schemas.messages import (
    MessageCreation,
    ReadPosition,
    ThreadMessage,
    ThreadOpening,
    ThreadSummary,
    UnreadThreads,
)
from esen.services import messages, threads

router = APIRouter(tags=["threads"])


@router.get("/threads")
async def list_threads(
    caller: CallerDep, database: DatabaseDep, page: PageDep
) -> Page[ThreadSummary]:
    return await threads.list_threads(database, caller, page)


@router.post("/threads")
async def open_thread(
    body: ThreadOpening, caller: CallerDep, transaction: TransactionDep
) -> ThreadSummary:
    thread_id = await threads.open_thread(transaction, caller, body)
    return await threads.get_thread(transaction, caller, thread_id)


@router.get("/threads/unread-count")
async def count_unread_threads(caller: CallerDep, database: DatabaseDep) -> UnreadThreads:
    return await threads.count_unread_threads(database, caller)


@router.get("/threads/{thread_id}")
async def get_thread(thread_id: UUID, caller: CallerDep, database: DatabaseDep) -> ThreadSummary:
    return await threads.get_thread(database, caller, thread_id)


@router.put("/threads/{thread_id}/block")
async def block_thread(
    thread_id: UUID, caller: CallerDep, transaction: TransactionDep
) -> ThreadSummary:
    await threads.set_thread_block(transaction, caller, thread_id, is_blocked=True)
    return await threads.get_thread(transaction, caller, thread_id)


@router.delete("/threads/{thread_id}/block")
async def unblock_thread(
    thread_id: UUID, caller: CallerDep, transaction: TransactionDep
) -> ThreadSummary:
    await threads.set_thread_block(transaction, caller, thread_id, is_blocked=False)
    return await threads.get_thread(transaction, caller, thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, caller: CallerDep, database: DatabaseDep, page: PageDep
) -> Page[ThreadMessage]:
    return await messages.list_messages(database, caller, thread_id, page)


@router.post("/threads/{thread_id}/messages", status_code=201)
async def create_message(
    thread_id: UUID, body: MessageCreation, caller: CallerDep, transaction: TransactionDep
) -> ThreadMessage:
    return await messages.create_message(transaction, caller, thread_id, body)


@router.post("/threads/{thread_id}/read", status_code=204)
async def mark_messages_read(
    thread_id: UUID, body: ReadPosition, caller: CallerDep, transaction: TransactionDep
) -> None:
    await messages.mark_messages_read(transaction, caller, thread_id, body.message_id)
