import re
from datetime import UTC, date, datetime

import pypdfium2
import pytest
import time_machine
import zxingcpp

from tests.factories import (
    AttachmentFactory,
    CodeFactory,
    EventFactory,
    ObjectFactory,
    OrderFactory,
    ResourceFactory,
)
from tests.pdfs import count_images, extract_page_texts, extract_text
from wrenchline.delivery.order_pdfs import render_orders
from wrenchline.documents.tests.factories import (
    CancelledOrderFactory,
    DoneOrderFactory,
    OutOfLimitReadingFactory,
    StepFactory,
)

pytestmark = pytest.mark.django_db

PRESSURE = {"unit": "bar", "lowerLimit": "5.000000", "upperLimit": "10.000000"}


def render_order(order):
    return render_orders(order.organisation, [order.id])


def render_text(order):
    return extract_text(render_order(order))


def test_download_is_a_pdf_named_after_the_order(organisation, technician_client):
    order = OrderFactory(organisation=organisation, number=1042)

    response = technician_client.get(f"/orders/{order.id}/pdf", HTTP_ACCEPT="application/pdf")

    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == 'attachment; filename="work-order-1042.pdf"'
    assert "Work order #1042" in extract_text(response.content)


def test_order_names_object_location_serial_number_due_date_and_assignee(organisation, technician):
    hall = ObjectFactory(organisation=organisation, name="Hall A")
    machine = ObjectFactory(organisation=organisation, code="M1", serial_no="KS-448", parent=hall)
    order = OrderFactory(organisation=organisation, object=machine, assignee=technician)

    assert (
        "Object Screw compressor (M1) Location Hall A Serial number KS-448"
        " Due date 1 Mar 2027 Assigned to Alex Reed"
    ) in render_text(order)


def test_qr_code_identifies_the_object_of_the_order():
    order = OrderFactory()

    page_image = pypdfium2.PdfDocument(render_order(order))[0].render(scale=3).to_pil()

    assert zxingcpp.read_barcode(page_image).text == f"wrenchline:object:{order.object_id}"


def test_open_order_with_ten_steps_fits_on_one_page_with_its_signature_lines():
    order = OrderFactory(step_results=StepFactory.build_batch(10))

    [page_text] = extract_page_texts(render_order(order))

    assert "Carried out by: name, date, signature Checked by: name, date, signature" in page_text


def test_open_measurement_step_shows_limits_and_previous_reading():
    previous_reading = {"value": "7.400000", "recordedAt": "2027-02-01T09:00:00Z"}
    step = StepFactory(measurement=PRESSURE, previous_reading=previous_reading)

    text = render_text(OrderFactory(step_results=[step]))

    assert "Allowed: 5 to 10 bar Previous reading: 7.4 bar on 1 Feb 2027" in text


@time_machine.travel("2027-01-10T11:00Z")
def test_order_is_overdue_from_midnight_in_the_time_zone_of_the_organisation():
    order = OrderFactory(organisation__time_zone="Pacific/Auckland", due_date=date(2027, 1, 10))

    assert "Open 1 day overdue" in render_text(order)


def test_done_order_shows_who_started_and_completed_it(organisation, planner):
    started_at = datetime(2027, 3, 1, 8, 30, tzinfo=UTC)
    order = DoneOrderFactory(organisation=organisation, started_at=started_at, started_by=planner)

    assert (
        "Started 1 Mar 2027, 08:30 by Sam Okafor Completed 1 Mar 2027, 10:00 by Alex Reed"
    ) in render_text(order)


@pytest.mark.parametrize(
    ("outcome", "label"), [("ok", "OK"), ("not_ok", "Not OK"), ("not_applicable", "Not applicable")]
)
def test_done_step_shows_note_outcome_and_author(organisation, planner, outcome, label):
    step = StepFactory(
        outcome=outcome, note="Low", marked_by=str(planner.id), marked_at="2027-03-01T09:12:00Z"
    )

    text = render_text(DoneOrderFactory(organisation=organisation, step_results=[step]))

    assert f"1 Check oil level Note: Low {label} 1 Mar 2027, 09:12 by Sam Okafor" in text


def test_marked_step_of_an_unfinished_order_shows_outcome_and_author(organisation, planner):
    step = StepFactory(outcome="ok", marked_by=str(planner.id), marked_at="2027-03-01T09:12:00Z")
    order = OrderFactory(organisation=organisation, status="in_progress", step_results=[step])

    assert "OK, marked 1 Mar 2027, 09:12 by Sam Okafor" in render_text(order)


def test_failed_step_is_named_beside_the_status():
    assert "Done Failed step" in render_text(DoneOrderFactory(has_failed_step=True))


def test_reading_is_shown_once_in_its_step_with_its_limits(organisation):
    step = StepFactory(text="Read pressure", measurement=PRESSURE)
    order = DoneOrderFactory(organisation=organisation, step_results=[step])
    OutOfLimitReadingFactory(organisation=organisation, work_order=order, step_id=step["id"])

    text = render_text(order)

    assert "Read pressure: 12 bar (allowed: 5 to 10) Out of limit" in text
    assert text.count("12 bar") == 1


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"kind": "time", "minutes": 90}, "Staff time Alex Reed: 1 h 30"),
        (
            {"kind": "part", "part_name": "Oil", "part_no": "042", "quantity": "0.4", "unit": "l"},
            "Spare part Oil (042): 0.4 l",
        ),
        (
            {"kind": "measurement", "measurement_name": "Brine", "measured_value": 0, "unit": "°C"},
            "Measurement Brine: 0 °C",
        ),
    ],
)
def test_resource_is_shown_with_its_amount(values, expected):
    assert expected in render_text(ResourceFactory(**values).work_order)


def test_instrument_is_shown_with_its_calibration_state_at_the_time_of_use(organisation):
    gauge = ObjectFactory(organisation=organisation, code="G1", name="Gauge")
    reading = OutOfLimitReadingFactory(
        organisation=organisation, tool_object=gauge, tool_calibration_state="overdue"
    )

    assert "Measured with Gauge (G1) Calibration overdue" in render_text(reading.work_order)


def test_staff_time_of_a_done_order_is_summed(organisation):
    order = DoneOrderFactory(organisation=organisation)
    ResourceFactory.create_batch(2, organisation=organisation, work_order=order, minutes=40)

    assert "Total time 1 h 20" in render_text(order)


def test_late_entry_is_marked_with_its_time_of_receipt():
    resource = ResourceFactory(is_late_entry=True, received_at=datetime(2027, 3, 4, 7, tzinfo=UTC))

    assert "Late entry, received 4 Mar 2027, 07:00" in render_text(resource.work_order)


def test_codes_are_shown_with_their_text(organisation):
    feedback_code = CodeFactory(organisation=organisation, code="F1", text="As planned")

    text = render_text(DoneOrderFactory(organisation=organisation, feedback_code=feedback_code))

    assert "Cause code Fault code Feedback code – – As planned (F1)" in text


def test_cancelled_order_shows_author_and_reason():
    text = render_text(CancelledOrderFactory())

    assert "Cancelled 2 Mar 2027, 10:00 by Alex Reed Reason for cancelling Line shut down" in text


def test_event_recorded_during_the_order_is_listed(organisation):
    order = OrderFactory(organisation=organisation)
    EventFactory(organisation=organisation, work_order=order)

    assert "Fault Outlet pressure too high" in render_text(order)


def test_only_photos_of_the_order_are_embedded(organisation):
    order = OrderFactory(organisation=organisation)
    AttachmentFactory.create_batch(2, organisation=organisation, work_order=order)
    AttachmentFactory(organisation=organisation, object=order.object)

    # The QR code is an image too.
    assert count_images(render_order(order)) == 3


@pytest.mark.parametrize(
    ("voided_at", "image_count"), [(None, 2), (datetime(2027, 3, 2, tzinfo=UTC), 1)]
)
def test_photo_of_an_event_is_embedded_unless_voided(organisation, voided_at, image_count):
    order = OrderFactory(organisation=organisation)
    event = EventFactory(organisation=organisation, work_order=order, voided_at=voided_at)
    AttachmentFactory(organisation=organisation, event=event)

    assert count_images(render_order(order)) == image_count


def test_photo_missing_from_storage_is_replaced_by_a_notice():
    photo = AttachmentFactory()
    photo.file.storage.delete(photo.file.name)

    assert "This photo is not available." in render_text(photo.work_order)


def test_each_of_100_long_non_latin_steps_is_printed_in_sequence():
    steps = [StepFactory(text=f"{'Насос 冷却泵 ' * 10}[{index}]") for index in range(100)]

    text = render_text(OrderFactory(step_results=steps))

    assert re.findall(r"\[(\d+)\]", text) == [str(index) for index in range(100)]


def test_note_longer_than_a_page_is_printed_whole():
    order = DoneOrderFactory(step_results=[StepFactory(note="Leak\n" * 200)])

    assert render_text(order).count("Leak") == 200


def test_markup_in_a_step_stays_text():
    order = OrderFactory(step_results=[StepFactory(text="<b>x</b>")])

    assert "<b>x</b>" in render_text(order)
