from wrenchline.reports.catalogue.events import EVENTS
from wrenchline.reports.catalogue.objects import OBJECTS
from wrenchline.reports.catalogue.orders import ORDERS
from wrenchline.reports.catalogue.resources import RESOURCES
from wrenchline.reports.catalogue.schema import Source

SOURCES: dict[str, Source] = {source.key: source for source in (OBJECTS, ORDERS, EVENTS, RESOURCES)}
