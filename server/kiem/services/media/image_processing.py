"""Turns an uploaded JPEG or PNG into an upright sRGB JPEG without metadata, and a thumbnail."""

import math
import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from kiem.errors import ApiError, ErrorCode
from kiem.services.media.file_types import create_unsupported_file_error

# The largest phone cameras write baseline JPEGs of 200 megapixels.
MAX_PIXELS = 250_000_000
# A PNG or progressive JPEG cannot be decoded at a reduced scale, so it has to fit in memory whole.
MAX_BUFFERED_PIXELS = 51_000_000
# A progressive decoder holds 2 bytes for each sample. Above this size there is no memory left for a
# full-size result, or for the fourth channel of CMYK.
LARGE_PROGRESSIVE_PIXELS = 32_000_000
LARGE_PROGRESSIVE_MIN_EDGE = 1500
# The texture size that every phone's GPU can draw.
MAX_EDGE = 4096
THUMBNAIL_MAX_EDGE = 480
THUMBNAIL_MAX_BYTES = 40_000
STRIP_HEIGHT = 64
EXTENSIONS_BY_SIGNATURE = {b"\xff\xd8\xff": ".jpg", b"\x89PNG": ".png"}
OPAQUE_MODES = {"1": "L", "L": "L", "LA": "L", "I;16": "L", "CMYK": "CMYK"}
# Pillow has no common base class for the errors of its decoders.
DECODER_ERRORS = (OSError, SyntaxError, ValueError, EOFError, LookupError, struct.error)

# Pillow's own limit is below MAX_PIXELS, which `_configure_decoder` enforces instead.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int
    original_extension: str


def process_image(file: BinaryIO) -> ProcessedImage:
    """Convert `file`, or raise an `ApiError` whose code names why it is unusable."""
    original_extension = _detect_extension(file)
    try:
        image = _decode_image(file)
    except DECODER_ERRORS as error:
        raise ApiError(ErrorCode.FILE_DAMAGED, "image data is truncated or corrupt") from error
    return ProcessedImage(
        content=_encode_jpeg(image, quality=90),
        thumbnail=_create_thumbnail(image),
        width=image.width,
        height=image.height,
        original_extension=original_extension,
    )


def _detect_extension(file: BinaryIO) -> str:
    file.seek(0)
    header = file.read(4)
    for signature, extension in EXTENSIONS_BY_SIGNATURE.items():
        if header.startswith(signature):
            return extension
    raise create_unsupported_file_error(file, ErrorCode.FILE_NOT_IMAGE)


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=["JPEG", "PNG"]) as source:
        _configure_decoder(source)
        image = _copy_pixels(source)
        orientation = _read_orientation(source)
        color_profile = source.info.get("icc_profile")
    image = _convert_to_srgb(image, color_profile)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _configure_decoder(source: Image.Image) -> None:
    """Enforce the pixel limits from the header, and let a large JPEG decode at a reduced scale."""
    pixel_count = source.width * source.height
    if pixel_count > _get_pixel_limit(source):
        raise ApiError(
            ErrorCode.IMAGE_TOO_MANY_PIXELS,
            f"image has {pixel_count} pixels; the limit is {_get_pixel_limit(source)}",
        )
    if max(source.size) > MAX_EDGE:
        # The decoder scales by powers of two, which yields an edge of one to two times `min_edge`.
        is_near_memory_limit = (
            "progressive" in source.info and pixel_count > LARGE_PROGRESSIVE_PIXELS
        )
        min_edge = LARGE_PROGRESSIVE_MIN_EDGE if is_near_memory_limit else MAX_EDGE // 2
        scale = max(source.size) / min_edge
        source.draft(None, (math.ceil(source.width / scale), math.ceil(source.height / scale)))


def _get_pixel_limit(source: Image.Image) -> int:
    if "progressive" in source.info and source.mode == "CMYK":
        return LARGE_PROGRESSIVE_PIXELS
    is_buffered = source.format == "PNG" or "progressive" in source.info
    return MAX_BUFFERED_PIXELS if is_buffered else MAX_PIXELS


def _copy_pixels(source: Image.Image) -> Image.Image:
    """Return an opaque 8-bit copy within MAX_EDGE that has none of the source's metadata.

    The conversion runs on strips, so that no second full-size bitmap is allocated.
    """
    factor = math.ceil(max(source.size) / MAX_EDGE)
    mode = OPAQUE_MODES.get(source.mode, "RGB")
    image = Image.new(mode, (math.ceil(source.width / factor), math.ceil(source.height / factor)))
    for top in range(0, source.height, STRIP_HEIGHT * factor):
        bottom = min(top + STRIP_HEIGHT * factor, source.height)
        strip = _flatten_pixels(source.crop((0, top, source.width, bottom)))
        image.paste(strip.convert(mode).reduce(factor), (0, top // factor))
    return image


def _flatten_pixels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` alone clips every value above 255 to white.
        return image.point(lambda value: value / 257 + 0.5).convert("L")
    if image.has_transparency_data:
        return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image


def _read_orientation(source: Image.Image) -> object:
    # Corrupt EXIF data does not make the pixels unusable.
    with suppress(*DECODER_ERRORS):
        return source.getexif().get(ExifTags.Base.Orientation, 1)
    return 1


def _convert_to_srgb(image: Image.Image, color_profile: bytes | None) -> Image.Image:
    if color_profile and image.mode != "L":
        # Like a browser, ignore a profile that is corrupt or describes another colour space.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            converted_image = ImageCms.profileToProfile(
                image, BytesIO(color_profile), srgb_profile, outputMode="RGB"
            )
            image = converted_image or image
    return image.convert("RGB") if image.mode == "CMYK" else image


def _create_thumbnail(image: Image.Image) -> bytes:
    """Return a JPEG under THUMBNAIL_MAX_BYTES, with fewer pixels when it compresses badly."""
    edge = THUMBNAIL_MAX_EDGE
    while True:
        scale = min(1, edge / max(image.size))
        size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
        content = _encode_jpeg(image.resize(size, reducing_gap=2), quality=70)
        if len(content) < THUMBNAIL_MAX_BYTES:
            return content
        edge = edge * 4 // 5


def _encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()
