"""The app's lists of scan studies and documents."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kiem.models.audit import AuditObjectType
from kiem.models.media import Document, ScanImage, ScanStudy
from kiem.schemas.documents import ClientDocument
from kiem.schemas.scans import ClientScanImage, ClientScanStudy
from kiem.services.columns import build_json_array, build_json_object
from kiem.services.media.studies import IMAGE_ORDER
from kiem.services.sync import SyncListQuery

_IMAGE_JSON = build_json_object(ClientScanImage, ScanImage)
_STUDY_IMAGES_JSON = (
    select(build_json_array(aggregate_order_by(_IMAGE_JSON, *IMAGE_ORDER)))
    .where(ScanImage.study_id == ScanStudy.id, ScanImage.deleted_at.is_(None))
    .correlate(ScanStudy)
    .scalar_subquery()
)

CLIENT_SCAN_STUDIES = SyncListQuery(
    ScanStudy,
    build_json_object(ClientScanStudy, ScanStudy, images=_STUDY_IMAGES_JSON),
    AuditObjectType.SCAN_STUDY,
)
CLIENT_DOCUMENTS = SyncListQuery(
    Document, build_json_object(ClientDocument, Document), AuditObjectType.DOCUMENT
)
