"""Collects the data of an export and assigns each stored file its path in the archive."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import PurePosixPath

from sqlalchemy import Select, select

from kiem.access.client import is_shared_item
from kiem.access.staff import Item, select_staff_items
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.appointment import Appointment
from kiem.models.dossier import Dossier
from kiem.models.media import Document, ScanImage, ScanStudy
from kiem.models.practice import Practice
from kiem.models.user import Language
from kiem.schemas.exports import (
    DossierExport,
    ExportedDocument,
    ExportedScanImage,
    ExportedScanStudy,
)
from kiem.services.exports.summary import translate_scan_kind
from kiem.services.media.file_names import build_file_name
from kiem.services.media.studies import fetch_images_by_study


@dataclass(frozen=True)
class ExportContents:
    data: DossierExport
    keys_by_path: dict[str, str]


async def collect_contents(
    context: Context, dossier: Dossier, language: Language, *, is_for_client: bool
) -> ExportContents:
    """Name directories in `language`. A client gets shared items only, and no originals."""

    def select_items(model: type[Item]) -> Select[Item]:
        if is_for_client:
            return select(model).where(is_shared_item(model), Dossier.id == dossier.id)
        return select_staff_items(model, dossier)

    db = context.db
    appointments = await db.scalars(select_items(Appointment).order_by(Appointment.starts_at))
    documents = await db.scalars(select_items(Document).order_by(Document.created_at))
    studies = list(await db.scalars(select_items(ScanStudy).order_by(ScanStudy.date, ScanStudy.id)))
    images_by_study = await fetch_images_by_study(context, studies)

    layout = ArchiveLayout(language, includes_originals=not is_for_client)
    data = DossierExport(
        exported_at=get_now(),
        practice=await db.get_one(Practice, dossier.practice_id),
        dossier=dossier,
        appointments=appointments.all(),
        scan_studies=[
            layout.add_study(number, study, images_by_study[study.id])
            for number, study in enumerate(studies, start=1)
        ],
        documents=[
            layout.add_document(number, document)
            for number, document in enumerate(documents, start=1)
        ],
    )
    return ExportContents(data, layout.keys_by_path)


class ArchiveLayout:
    """Assigns paths. The `number` in each keeps items with the same title apart."""

    def __init__(self, language: Language, *, includes_originals: bool) -> None:
        self.keys_by_path: dict[str, str] = {}
        self._language = language
        self._includes_originals = includes_originals

    def add_study(
        self, number: int, study: ScanStudy, images: Sequence[ScanImage]
    ) -> ExportedScanStudy:
        title = f"{number:02} {study.date} {translate_scan_kind(study.kind, self._language)}"
        directory = f"scans/{build_file_name(title, extension='')}"
        return ExportedScanStudy(
            id=study.id,
            date=study.date,
            kind=study.kind,
            note=study.note,
            shared=study.shared,
            images=[
                self._add_image(directory, image_number, image)
                for image_number, image in enumerate(images, start=1)
            ],
        )

    def add_document(self, number: int, document: Document) -> ExportedDocument:
        return ExportedDocument(
            id=document.id,
            path=self._add_file("documents", f"{number:02} {document.title}", document.storage_key),
            title=document.title,
            kind=document.kind,
            page_count=document.page_count,
            shared=document.shared,
            shared_at=document.shared_at,
        )

    def _add_image(self, directory: str, number: int, image: ScanImage) -> ExportedScanImage:
        path = self._add_file(directory, f"{number:03}", image.storage_key)
        original_path = None
        if self._includes_originals:
            title = f"{number:03} {image.file_name}"
            original_path = self._add_file(f"{directory}/originals", title, image.original_key)
        return ExportedScanImage(
            id=image.id,
            path=path,
            original_path=original_path,
            width=image.width,
            height=image.height,
        )

    def _add_file(self, directory: str, title: str, key: str) -> str:
        path = f"{directory}/{build_file_name(title, PurePosixPath(key).suffix)}"
        self.keys_by_path[path] = key
        return path
