from tests.access import EVERY_ROLE, AccessCase
from tests.factories import AttachmentFactory, ObjectFactory

ACCESS_CASES = [
    AccessCase("GET", "/attachments", EVERY_ROLE, AttachmentFactory),
    AccessCase(
        "POST",
        "/attachments",
        EVERY_ROLE,
        AttachmentFactory,
        references={"parentId": ObjectFactory},
        body={"parentType": "object"},
        body_format="multipart",
    ),
    AccessCase("DELETE", "/attachments/{id}", EVERY_ROLE, AttachmentFactory),
    AccessCase("GET", "/attachments/{id}/file", EVERY_ROLE, AttachmentFactory),
    AccessCase("GET", "/attachments/{id}/thumbnail", EVERY_ROLE, AttachmentFactory),
]
