import pytest
import time_machine
from PIL import Image

from tests.pdfs import count_images, extract_page_texts, extract_text, get_page_size
from wrenchline.core.models import Organisation
from wrenchline.documents.pdf import PdfSource, render_pdf

TEMPLATE = """
    {% extends "documents/base.html" %}
    {% block content %}
      {% if image_url %}<img src="{{ image_url }}">{% endif %}
      <table>
        <thead><tr><th>Part name</th></tr></thead>
        {% for row in rows %}<tr><td>{{ row }}</td></tr>{% endfor %}
      </table>
    {% endblock %}
"""


@pytest.fixture(autouse=True)
def install_template(settings, tmp_path):
    (tmp_path / "sample.html").write_text(TEMPLATE)
    settings.TEMPLATES = [{**settings.TEMPLATES[0], "DIRS": [tmp_path]}]


def build_source(title="Spare parts", is_landscape=False, **context):
    return PdfSource(
        template_name="sample.html",
        organisation=Organisation(name="North Works", time_zone="Europe/Berlin"),
        title=title,
        context=context,
        is_landscape=is_landscape,
    )


@pytest.mark.parametrize("expected", ["North Works", "Spare parts", "Part name"])
def test_organisation_title_and_table_header_repeat_on_every_page(expected):
    content = render_pdf(build_source(rows=["Seal"] * 50))

    assert [expected in text for text in extract_page_texts(content)] == [True, True]


def test_each_source_numbers_its_own_pages():
    content = render_pdf(build_source(rows=["Seal"] * 50), build_source())

    page_numbers = [text[text.index("Page ") :] for text in extract_page_texts(content)]
    assert page_numbers == ["Page 1 of 2", "Page 2 of 2", "Page 1 of 1"]


@time_machine.travel("2027-03-01T23:30Z")
def test_times_are_in_the_time_zone_of_the_organisation():
    assert "Created 2 Mar 2027, 00:30" in extract_text(render_pdf(build_source()))


@pytest.mark.parametrize(("is_landscape", "expected"), [(False, (210, 297)), (True, (297, 210))])
def test_page_is_a4_in_the_chosen_orientation(is_landscape, expected):
    assert get_page_size(render_pdf(build_source(is_landscape=is_landscape))) == expected


def test_markup_in_user_text_stays_text():
    assert "<b>x</b>" in extract_text(render_pdf(build_source(title="<b>x</b>")))


def test_non_latin_text_has_no_missing_glyph(caplog):
    content = render_pdf(build_source(rows=["Насос 冷却泵 مضخة"]))

    assert set("Насос 冷却泵 مضخة") <= set(extract_text(content))
    # WeasyPrint logs a warning for each character that no installed font has.
    assert caplog.messages == []


@pytest.mark.parametrize("separator", ["\v", "\x85", "\u2028", "\u2029"])
def test_unicode_line_separator_separates_words(separator):
    assert "Shaft seal" in extract_text(render_pdf(build_source(rows=[f"Shaft{separator}seal"])))


@pytest.mark.parametrize("character", ["\x01", "\x7f", "\u202e"])
def test_control_character_is_omitted(character):
    assert "Shaft seal" in extract_text(render_pdf(build_source(rows=[f"Shaft {character}seal"])))


def test_local_file_is_not_loaded(tmp_path):
    image_path = tmp_path / "photo.png"
    Image.new("RGB", (8, 8)).save(image_path)

    assert count_images(render_pdf(build_source(image_url=image_path.as_uri()))) == 0
