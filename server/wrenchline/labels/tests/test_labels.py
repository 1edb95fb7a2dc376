import uuid

import pypdfium2
import pytest
import zxingcpp

from tests.factories import ObjectFactory
from tests.pdfs import extract_page_texts, extract_text, get_page_size

PIXELS_PER_MM = 8
POINTS_PER_MM = 72 / 25.4

# The left, top, right and bottom edge of die-cut labels, in mm from the sheet's top left corner.
L7160_FIRST_LABEL = (7.2, 15.1, 70.7, 53.2)
L7160_LAST_LABEL = (139.3, 243.7, 202.8, 281.8)
AVERY_5163_FIRST_LABEL = (4.0, 12.7, 105.6, 63.5)
AVERY_5163_LAST_LABEL = (110.3, 215.9, 211.9, 266.7)


def request_labels(client, objects, **body):
    return client.post("/objects/labels", {"objectIds": [record.id for record in objects], **body})


def render_first_page(content):
    return pypdfium2.PdfDocument(content)[0].render(scale=PIXELS_PER_MM / POINTS_PER_MM).to_pil()


def convert_to_pixels(edges):
    return [round(edge * PIXELS_PER_MM) for edge in edges]


def test_decoded_qr_code_resolves_to_the_object(organisation, technician_client):
    pump = ObjectFactory(organisation=organisation, code="P-1")

    response = request_labels(technician_client, [pump])

    [barcode] = zxingcpp.read_barcodes(render_first_page(response.content))
    object_id = barcode.text.removeprefix("wrenchline:object:")
    assert technician_client.get(f"/objects/{object_id}").json()["code"] == "P-1"


def test_label_holds_only_code_name_and_location(organisation, technician_client):
    site = ObjectFactory(organisation=organisation, name="North site")
    hall = ObjectFactory(organisation=organisation, name="Hall A", parent=site)
    pump = ObjectFactory(organisation=organisation, code="P-1", name="Feed pump", parent=hall)

    response = request_labels(technician_client, [pump])

    assert extract_text(response.content) == "P-1 Feed pump North site › Hall A"


def test_long_location_keeps_the_nearest_ancestors(organisation, technician_client):
    site = ObjectFactory(organisation=organisation, name="Northern bottling and packaging works")
    hall = ObjectFactory(organisation=organisation, name="Hall A", parent=site)
    line = ObjectFactory(organisation=organisation, name="Line 2", parent=hall)
    pump = ObjectFactory(organisation=organisation, code="P-1", name="Feed pump", parent=line)

    response = request_labels(technician_client, [pump])

    assert extract_text(response.content) == "P-1 Feed pump … › Hall A › Line 2"


@pytest.mark.parametrize(
    ("body", "expected"), [({}, (210, 297)), ({"sheet": "letter"}, (216, 279))]
)
def test_page_size_is_a4_unless_letter_is_chosen(organisation, technician_client, body, expected):
    response = request_labels(technician_client, [ObjectFactory(organisation=organisation)], **body)

    assert get_page_size(response.content) == expected


@pytest.mark.parametrize(
    ("sheet", "label_count", "edges"),
    [("a4", 21, L7160_LAST_LABEL), ("letter", 10, AVERY_5163_LAST_LABEL)],
)
def test_last_object_is_on_the_last_label_of_a_full_sheet(
    organisation, technician_client, sheet, label_count, edges
):
    objects = ObjectFactory.create_batch(label_count, organisation=organisation)

    response = request_labels(technician_client, objects, sheet=sheet)

    label_image = render_first_page(response.content).crop(convert_to_pixels(edges))
    [barcode] = zxingcpp.read_barcodes(label_image)
    assert barcode.text == f"wrenchline:object:{objects[-1].id}"


@pytest.mark.parametrize("character", ["W", "冷"])
@pytest.mark.parametrize(
    ("sheet", "edges"), [("a4", L7160_FIRST_LABEL), ("letter", AVERY_5163_FIRST_LABEL)]
)
def test_longest_text_stays_inside_its_label(
    organisation, technician_client, sheet, edges, character
):
    hall = ObjectFactory(organisation=organisation, name=character * 120)
    pump = ObjectFactory(
        organisation=organisation, code=character * 20, name=character * 120, parent=hall
    )

    response = request_labels(technician_client, [pump], sheet=sheet)

    page_image = render_first_page(response.content).convert("L")
    page_image.paste(255, convert_to_pixels(edges))
    assert page_image.getextrema() == (255, 255)


def test_label_after_a_full_sheet_starts_the_next_page(organisation, technician_client):
    objects = ObjectFactory.create_batch(22, organisation=organisation, name="Valve")

    response = request_labels(technician_client, objects)

    assert [text.count("Valve") for text in extract_page_texts(response.content)] == [21, 1]


def test_query_count_is_independent_of_label_count(
    organisation, technician_client, django_assert_num_queries
):
    hall = ObjectFactory(organisation=organisation)
    objects = ObjectFactory.create_batch(5, organisation=organisation, parent=hall)

    # The caller, the objects and their ancestors.
    with django_assert_num_queries(3):
        request_labels(technician_client, objects)


@pytest.mark.parametrize(
    ("id_count", "expected"),
    [
        (0, "Choose at least one object."),
        (1, "This record does not exist or was deleted."),
        (501, "You can print up to 500 labels at once. Choose fewer objects."),
    ],
)
def test_unusable_id_list_is_refused_with_its_cause(technician_client, id_count, expected):
    object_ids = [uuid.uuid4() for _ in range(id_count)]

    response = technician_client.post("/objects/labels", {"objectIds": object_ids})

    assert (response.status_code, response.json()["fields"]) == (422, {"objectIds": [expected]})


def test_unknown_sheet_is_refused(organisation, technician_client):
    pump = ObjectFactory(organisation=organisation)

    response = request_labels(technician_client, [pump], sheet="a5")

    assert list(response.json()["fields"]) == ["sheet"]
