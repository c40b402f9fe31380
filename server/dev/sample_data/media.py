"""Scan studies and documents that match a dossier's completed visits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from io import BytesIO
from pathlib import Path

from dev.sample_data.agenda import PlannedVisit
from dev.sample_data.clients import SampleClient
from dev.sample_data.pdf_documents import create_leaflet, create_pregnancy_card
from kiem.context import Context
from kiem.gateways.storage import StorageGateway
from kiem.models.appointment import AppointmentType
from kiem.models.dossier import Dossier
from kiem.models.media import Document, DocumentKind, ScanStudy
from kiem.models.practice import Practice
from kiem.services.media.file_names import build_file_name
from kiem.services.media.image_processing import ProcessedImage, process_image
from kiem.services.media.pdf_inspection import count_pdf_pages
from kiem.services.media.stored_files import store_file, store_image

SCAN_DIRECTORY = Path(__file__).parent / "scans"


@cache
def load_scans() -> list[tuple[bytes, ProcessedImage]]:
    """Return the original and the processed form of each drawn scan. They show no person."""
    originals = [path.read_bytes() for path in sorted(SCAN_DIRECTORY.glob("*.jpg"))]
    return [(original, process_image(BytesIO(original))) for original in originals]


async def add_scan_studies(
    context: Context, client: SampleClient, completed_visits: Sequence[PlannedVisit]
) -> None:
    """Give a documented login images of every scan, and other clients only of their latest."""
    scan_visits = [planned for planned in completed_visits if planned.visit.scan_kind]
    scans = load_scans()
    for study_index, planned in enumerate(reversed(scan_visits)):
        if study_index > 0 and not client.is_documented_login:
            break
        starts_at = planned.appointment.starts_at
        study = ScanStudy(
            dossier_id=planned.appointment.dossier_id,
            date=starts_at.date(),
            kind=planned.visit.scan_kind,
            note=planned.visit.scan_result,
            **describe_sharing(starts_at),
        )
        context.db.add(study)
        await context.db.flush()
        for index in range(len(scans) - study_index % 2):
            original, processed = scans[(study_index + index) % len(scans)]
            image = await store_image(
                context.gateways.storage,
                BytesIO(original),
                processed,
                study_id=study.id,
                file_name=f"IMG_{starts_at:%Y%m%d}_{index + 1}.JPG",
                created_at=starts_at + timedelta(minutes=index),
            )
            context.db.add(image)


async def create_documents(
    storage: StorageGateway,
    practice: Practice,
    client: SampleClient,
    dossier: Dossier,
    completed_visits: Sequence[PlannedVisit],
) -> list[Document]:
    documents = []
    if any(planned.visit.type == AppointmentType.INTAKE for planned in completed_visits):
        content = create_pregnancy_card(practice, dossier, completed_visits)
        card = await store_document(
            storage, dossier, "Zwangerschapskaart", content, completed_visits[-1]
        )
        card.kind = DocumentKind.PREGNANCY_CARD
        documents.append(card)
    if client.is_documented_login:
        content = create_leaflet(practice)
        documents.append(
            await store_document(
                storage, dossier, "Welkom in onze praktijk", content, completed_visits[0]
            )
        )
    return documents


async def store_document(
    storage: StorageGateway, dossier: Dossier, title: str, content: bytes, occasion: PlannedVisit
) -> Document:
    created_at = occasion.appointment.starts_at
    return Document(
        dossier_id=dossier.id,
        title=title,
        kind=DocumentKind.OTHER,
        storage_key=await store_file(storage, BytesIO(content), ".pdf"),
        file_name=build_file_name(title, ".pdf"),
        bytes=len(content),
        page_count=count_pdf_pages(BytesIO(content)),
        created_at=created_at,
        **describe_sharing(created_at),
    )


def describe_sharing(shared_at: datetime) -> dict[str, object]:
    return {"shared": True, "shared_at": shared_at, "updated_at": shared_at}
