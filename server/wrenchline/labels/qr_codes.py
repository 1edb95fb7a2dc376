from uuid import UUID

import segno

# The app's scanner recognises a label by this prefix.
OBJECT_URI_PREFIX = "wrenchline:object:"


def build_qr_code_uri(object_id: UUID) -> str:
    """Return the QR code of an object, with its quiet zone, as the `data:` URI of an image."""
    # Error correction level Q restores 25% of the data, for labels that get dirty or scratched.
    qr_code = segno.make_qr(f"{OBJECT_URI_PREFIX}{object_id}", error="q")
    return qr_code.png_data_uri(scale=6)
