"""Generated files of the kinds that practices upload."""

import random
import struct
import zipfile
import zlib
from io import BytesIO

from PIL import Image
from pypdf import PdfWriter

RED, GREEN, BLUE, YELLOW = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 0)
# Column start, row start, column step and row step of the seven passes of PNG interlacing.
ADAM7_PASSES = [
    (0, 0, 8, 8),
    (4, 0, 8, 8),
    (0, 4, 4, 8),
    (2, 0, 4, 4),
    (0, 2, 2, 4),
    (1, 0, 2, 2),
    (0, 1, 1, 2),
]


def create_quadrant_image(size=(120, 80)):
    """Return an image whose quadrants are red, green, blue and yellow in reading order."""
    image = Image.new("RGB", (2, 2))
    image.putdata([RED, GREEN, BLUE, YELLOW])
    return image.resize(size, Image.Resampling.NEAREST)


def create_noise_image(size):
    return Image.frombytes("RGB", size, random.Random(0).randbytes(size[0] * size[1] * 3))


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(**options):
    return encode_image(create_quadrant_image(), "JPEG", **options)


def create_png():
    return encode_image(create_quadrant_image(), "PNG")


def assemble_png(size, pixel_data, *, interlaced=False):
    header = struct.pack(">IIBBBBB", *size, 8, 2, 0, 0, interlaced)
    chunks = [b"IHDR" + header, b"IDAT" + zlib.compress(pixel_data), b"IEND"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )


def create_interlaced_png():
    """Encode the scanlines here, because Pillow reads interlaced PNG but does not write it."""
    image = create_quadrant_image()
    scanlines = [
        b"\0" + b"".join(bytes(image.getpixel((x, y))) for x in range(left, image.width, x_step))
        for left, top, x_step, y_step in ADAM7_PASSES
        for y in range(top, image.height, y_step)
    ]
    return assemble_png(image.size, b"".join(scanlines), interlaced=True)


def create_pdf(page_count=1, **encryption):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if encryption:
        writer.encrypt(**encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_zip(entry_name):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
        archive.writestr(entry_name, "<document/>")
    return output.getvalue()


def create_compound_file(stream_name):
    return b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1".ljust(1024, b"\0") + stream_name.encode("utf-16-le")


def create_heic():
    return b"\0\0\0\x18ftypheic\0\0\0\0mif1heic" + bytes(200)


def create_dicom():
    return bytes(128) + b"DICM\x02\0\0\0UL\x04\0" + create_jpeg()
