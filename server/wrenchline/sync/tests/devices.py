"""A test client that speaks the sync protocol as one phone."""

import uuid

from tests.clients import UserClient


def build_operation(operation_type, record_id, payload=None, **fields):
    return {
        "id": uuid.uuid4(),
        "type": operation_type,
        "recordId": record_id,
        "payload": payload or {},
        **fields,
    }


class Device(UserClient):
    def __init__(self, user):
        super().__init__(user)
        self.defaults["HTTP_X_DEVICE_ID"] = str(uuid.uuid4())
        self.cursor = ""

    def push_batch(self, operations):
        return self.post("/sync", {"operations": operations}).json()["results"]

    def push_operation(self, operation_type, record_id, payload=None, **fields):
        [result] = self.push_batch([build_operation(operation_type, record_id, payload, **fields)])
        return result

    def pull_page(self, **query):
        page = self.get("/sync/changes", {"cursor": self.cursor, **query}).json()
        self.cursor = page["cursor"]
        return page

    def pull_pages(self, **query):
        pages = [self.pull_page(**query)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(**query))
        return pages

    def pull_ids(self, table_name, **query):
        pages = self.pull_pages(**query)
        return [uuid.UUID(row["id"]) for page in pages for row in page["records"][table_name]]
