from typing import Any

from fastapi.responses import StreamingResponse

from kiem.services.exports.archives import Archive
from kiem.services.media.file_names import build_content_disposition

ZIP_MEDIA_TYPE = "application/zip"
ZIP_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


def create_archive_response(archive: Archive) -> StreamingResponse:
    headers = {
        "Content-Disposition": build_content_disposition("attachment", archive.file_name),
        # Lets a client show progress and detect an interrupted download.
        "Content-Length": str(len(archive.stream)),
    }
    return StreamingResponse(archive.stream, headers=headers, media_type=ZIP_MEDIA_TYPE)
