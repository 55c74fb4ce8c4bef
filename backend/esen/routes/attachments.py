from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Request, Response

from esen.routes.byte_ranges import create_range_response
from esen.routes.dependencies import CallerDep, RuntimeDep, TransactionDep
from esen.routes.uploads import UPLOAD_REQUEST_BODY, read_upload
from esen.schemas.attachments import AttachmentLink, AttachmentSummary
from esen.security.signed_links import LINK_LIFETIME
from esen.services import attachment_access, attachments
from esen.services.sessions import require_consent

router = APIRouter(tags=["attachments"])


@router.post("/attachments", status_code=201, openapi_extra=UPLOAD_REQUEST_BODY)
async def upload_attachment(
    request: Request, caller: CallerDep, transaction: TransactionDep
) -> AttachmentSummary:
    require_consent(caller)
    upload = await read_upload(request)
    attachment = await attachments.create_attachment(
        transaction, caller.id, upload.file_name, upload.content
    )
    return AttachmentSummary.model_validate(attachment)


@router.get("/attachments/{attachment_id}/link")
async def get_attachment_link(
    attachment_id: UUID, request: Request, caller: CallerDep, transaction: TransactionDep
) -> AttachmentLink:
    signature = await attachment_access.sign_attachment(transaction, caller, attachment_id)
    url = request.url_for("download_file").include_query_params(signature=signature)
    return AttachmentLink(url=str(url), expires_at=transaction.now + LINK_LIFETIME)


@router.get("/files", response_class=Response)
async def download_file(signature: str, request: Request, runtime: RuntimeDep) -> Response:
    file, content = await attachment_access.read_signed_file(runtime, signature)
    headers = {
        "Content-Disposition": f"inline; filename*=UTF-8''{quote(file['file_name'])}",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return create_range_response(content, request.headers.get("range"), file["mime"], headers)
