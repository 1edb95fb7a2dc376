from tests.access import EVERY_ROLE, AccessCase
from tests.factories import OrderFactory, RecipientGroupFactory

GROUP_REFERENCES = {"recipientGroupId": RecipientGroupFactory}
ORDER_REFERENCES = {"orderIds": OrderFactory}

ACCESS_CASES = [
    AccessCase("GET", "/orders/{id}/pdf", EVERY_ROLE, OrderFactory),
    AccessCase("POST", "/orders/{id}/send", EVERY_ROLE, OrderFactory, GROUP_REFERENCES),
    AccessCase("POST", "/orders/print", EVERY_ROLE, references=ORDER_REFERENCES),
    AccessCase("POST", "/orders/mark-printed", EVERY_ROLE, references=ORDER_REFERENCES),
]
