from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(size=(800, 600), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "steelblue"), image_format, **options)


def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))
