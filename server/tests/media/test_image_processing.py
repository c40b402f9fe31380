import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from kiem.errors import ApiError, ErrorCode
from kiem.services.media.image_processing import process_image
from tests.media.sample_files import (
    BLUE,
    GREEN,
    RED,
    YELLOW,
    assemble_png,
    create_interlaced_png,
    create_jpeg,
    create_noise_image,
    create_png,
    create_quadrant_image,
    encode_image,
)

UPRIGHT_CHANNELS = pytest.approx([*RED, *GREEN, *BLUE, *YELLOW], abs=12)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
# How a camera stores an upright scene for each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def process_content(content):
    return process_image(BytesIO(content))


def open_jpeg(content):
    return Image.open(BytesIO(content), formats=["JPEG"])


def read_quadrant_channels(content):
    image = open_jpeg(content).convert("RGB")
    return [
        channel
        for y in (image.height // 4, image.height * 3 // 4)
        for x in (image.width // 4, image.width * 3 // 4)
        for channel in image.getpixel((x, y))
    ]


def create_oriented_image(orientation, image_format="JPEG"):
    image = create_quadrant_image()
    if (transposition := STORED_TRANSPOSITIONS[orientation]) is not None:
        image = image.transpose(transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image, image_format, exif=exif)


def replace_jpeg_size(content, width, height):
    return content.replace(struct.pack(">HH", 80, 120), struct.pack(">HH", height, width), 1)


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        process_content(content)
    return error.value.code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_every_exif_orientation_comes_out_upright(orientation, image_format):
    processed = process_content(create_oriented_image(orientation, image_format))

    assert (processed.width, processed.height) == (120, 80)
    assert read_quadrant_channels(processed.content) == UPRIGHT_CHANNELS
    assert read_quadrant_channels(processed.thumbnail) == UPRIGHT_CHANNELS


COLOR_IMAGES = {
    "progressive JPEG": create_jpeg(progressive=True),
    "CMYK JPEG": encode_image(create_quadrant_image().convert("CMYK"), "JPEG"),
    "multi-picture JPEG": encode_image(
        create_quadrant_image(), "MPO", save_all=True, append_images=[Image.new("RGB", (30, 20))]
    ),
    "JPEG with trailing data": create_jpeg() + b"motion photo video",
    "JPEG with a colour profile": create_jpeg(icc_profile=SRGB_PROFILE),
    "JPEG with a corrupt colour profile": create_jpeg(icc_profile=b"corrupt"),
    "JPEG with corrupt EXIF": create_jpeg(exif=b"Exif\0\0corrupt", dpi=(72, 72)),
    "JPEG with an orientation beyond its EXIF data": create_jpeg(
        exif=b"Exif\0\0MM\0*" + struct.pack(">IHHHIII", 8, 1, ExifTags.Base.Orientation, 5, 5, 0, 0)
    ),
    "PNG": create_png(),
    "palette PNG": encode_image(create_quadrant_image().quantize(4), "PNG"),
    "opaque alpha PNG": encode_image(create_quadrant_image().convert("RGBA"), "PNG"),
    "interlaced PNG": create_interlaced_png(),
}


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
@pytest.mark.parametrize("description", COLOR_IMAGES)
def test_image_becomes_an_rgb_jpeg_with_the_same_colors(description):
    processed = process_content(COLOR_IMAGES[description])

    image = open_jpeg(processed.content)
    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (120, 80))
    assert read_quadrant_channels(processed.content) == UPRIGHT_CHANNELS


def test_color_profile_is_applied_before_it_is_removed():
    swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    processed = process_content(create_jpeg(icc_profile=swapped_profile))

    assert read_quadrant_channels(processed.content)[:3] == pytest.approx(BLUE, abs=12)


@pytest.mark.parametrize(
    ("mode", "value", "image_format", "expected_value"),
    [
        ("L", 90, "JPEG", 90),
        ("L", 90, "PNG", 90),
        ("1", 1, "PNG", 255),
        ("I;16", 0, "PNG", 0),
        ("I;16", 0x4040, "PNG", 0x40),
        ("I;16", 0xC0C0, "PNG", 0xC0),
        ("I;16", 0xFFFF, "PNG", 255),
    ],
)
def test_greyscale_keeps_its_brightness(mode, value, image_format, expected_value):
    processed = process_content(encode_image(Image.new(mode, (16, 16), value), image_format))

    assert open_jpeg(processed.content).getpixel((8, 8)) == pytest.approx(expected_value, abs=1)


@pytest.mark.parametrize(
    ("mode", "options"),
    [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0}), ("RGB", {"transparency": (0, 0, 0)})],
)
def test_transparent_pixels_become_white(mode, options):
    processed = process_content(encode_image(Image.new(mode, (16, 16)), "PNG", **options))

    assert set(read_quadrant_channels(processed.content)) == {255}


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Sanne de Vries"
    content = create_jpeg(exif=exif, comment="Sanne", xmp=b"Sanne", icc_profile=SRGB_PROFILE)

    processed = process_content(content)

    for output in (processed.content, processed.thumbnail):
        assert [marker for marker, _ in open_jpeg(output).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("content", "extension"), [(create_jpeg(), ".jpg"), (create_png(), ".png")], ids=["JPEG", "PNG"]
)
def test_original_extension_follows_the_content(content, extension):
    assert process_content(content).original_extension == extension


@pytest.mark.parametrize("size", [(480, 480), (1200, 900), (4000, 1)])
def test_thumbnail_of_noise_is_under_40_kb(size):
    processed = process_content(encode_image(create_noise_image(size), "PNG"))

    assert len(processed.thumbnail) < 40_000


@pytest.mark.parametrize(
    ("size", "image_format", "expected_size"),
    [
        ((4096, 600), "JPEG", (4096, 600)),
        ((6000, 600), "JPEG", (3000, 300)),
        ((600, 9001), "PNG", (200, 3001)),
    ],
)
def test_image_is_reduced_only_above_4096_pixels(size, image_format, expected_size):
    processed = process_content(encode_image(create_quadrant_image(size), image_format))

    assert (processed.width, processed.height) == expected_size
    assert read_quadrant_channels(processed.content) == UPRIGHT_CHANNELS


def test_photo_of_a_200_megapixel_camera_is_accepted():
    processed = process_content(encode_image(Image.new("L", (16320, 12240)), "JPEG"))

    assert (processed.width, processed.height) == (4080, 3060)


@pytest.mark.parametrize(
    ("image_format", "options", "expected_width"),
    [("JPEG", {"progressive": True}, 2040), ("PNG", {"compress_level": 1}, 4080)],
)
def test_converted_photo_of_a_50_megapixel_camera_is_accepted(
    image_format, options, expected_width
):
    content = encode_image(Image.new("L", (8160, 6144)), image_format, **options)

    assert process_content(content).width == expected_width


@pytest.mark.parametrize(
    "content",
    [
        replace_jpeg_size(create_jpeg(), 20_000, 13_000),
        replace_jpeg_size(create_jpeg(progressive=True), 9000, 6000),
        assemble_png((9000, 6000), b""),
    ],
    ids=["baseline JPEG", "progressive JPEG", "PNG"],
)
def test_too_many_pixels_are_refused_from_the_header(content):
    assert get_error_code(content) == ErrorCode.IMAGE_TOO_MANY_PIXELS


@pytest.mark.parametrize("retained_fraction", [0.001, 0.5, 0.95])
@pytest.mark.parametrize(
    ("image_format", "options"), [("JPEG", {}), ("JPEG", {"progressive": True}), ("PNG", {})]
)
def test_truncated_image_is_damaged(image_format, options, retained_fraction):
    content = encode_image(create_noise_image((200, 200)), image_format, **options)

    truncated_content = content[: int(len(content) * retained_fraction)]

    assert get_error_code(truncated_content) == ErrorCode.FILE_DAMAGED
