from uuid import UUID

from fastapi import APIRouter, Request

from esen.routes.dependencies import DatabaseDep, StaffDep, TransactionDep
from esen.routes.uploads import UPLOAD_REQUEST_BODY, read_upload
from esen.schemas.centre_editing import (
    AreasUpdate,
    CentreLocation,
    ClosedDatesUpdate,
    HoursUpdate,
    ReviewReply,
    ServiceInput,
    StaffInput,
)
from esen.schemas.centres import ManagedCentre
from esen.services import centre_editing, centre_photos, centre_reviews
from esen.services.centre_profiles import get_managed_centre

router = APIRouter(prefix="/me/centre", tags=["own centre"])


@router.get("")
async def get_own_centre(staff: StaffDep, database: DatabaseDep) -> ManagedCentre:
    return await get_managed_centre(database, staff.centre_id)


@router.put("/location")
async def update_centre_location(
    body: CentreLocation, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.update_centre(transaction, staff.centre_id, body)
    return await get_managed_centre(transaction, staff.centre_id)


@router.put("/areas")
async def update_centre_areas(
    body: AreasUpdate, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.update_areas(transaction, staff.centre_id, body.area_ids)
    return await get_managed_centre(transaction, staff.centre_id)


@router.put("/hours")
async def update_centre_hours(
    body: HoursUpdate, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.update_centre(transaction, staff.centre_id, body)
    return await get_managed_centre(transaction, staff.centre_id)


@router.put("/closed-dates")
async def update_centre_closed_dates(
    body: ClosedDatesUpdate, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.update_centre(transaction, staff.centre_id, body)
    return await get_managed_centre(transaction, staff.centre_id)


@router.put("/services/{service_id}")
async def save_centre_service(
    service_id: UUID, body: ServiceInput, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.save_service(transaction, staff.centre_id, service_id, body)
    return await get_managed_centre(transaction, staff.centre_id)


@router.post("/services/{service_id}/archive")
async def archive_centre_service(
    service_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.archive_service(transaction, staff.centre_id, service_id)
    return await get_managed_centre(transaction, staff.centre_id)


@router.post("/services/{service_id}/restore")
async def restore_centre_service(
    service_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.restore_service(transaction, staff.centre_id, service_id)
    return await get_managed_centre(transaction, staff.centre_id)


@router.put("/staff/{staff_id}")
async def save_centre_staff(
    staff_id: UUID, body: StaffInput, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.save_staff(transaction, staff.centre_id, staff_id, body)
    return await get_managed_centre(transaction, staff.centre_id)


@router.delete("/staff/{staff_id}")
async def delete_centre_staff(
    staff_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_editing.delete_staff(transaction, staff.centre_id, staff_id)
    return await get_managed_centre(transaction, staff.centre_id)


@router.post("/photos", openapi_extra=UPLOAD_REQUEST_BODY)
async def upload_centre_photo(
    request: Request, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    upload = await read_upload(request)
    await centre_photos.add_photo(transaction, staff.centre_id, upload.content)
    return await get_managed_centre(transaction, staff.centre_id)


@router.post("/photos/{photo_id}/cover")
async def set_centre_cover_photo(
    photo_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_photos.set_cover_photo(transaction, staff.centre_id, photo_id)
    return await get_managed_centre(transaction, staff.centre_id)


@router.delete("/photos/{photo_id}")
async def delete_centre_photo(
    photo_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> ManagedCentre:
    await centre_photos.delete_photo(transaction, staff.centre_id, photo_id)
    return await get_managed_centre(transaction, staff.centre_id)


@router.post("/reviews/{review_id}/reply", status_code=204)
async def reply_to_review(
    review_id: UUID, body: ReviewReply, staff: StaffDep, transaction: TransactionDep
) -> None:
    await centre_reviews.reply_to_review(transaction, staff.centre_id, review_id, body.text)
