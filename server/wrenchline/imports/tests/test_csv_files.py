import pytest

from wrenchline.imports.tests.helpers import get_stored_values

REGISTER = "code,name\n007,Kühlpumpe\nM2,Big lathe\n"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("name", ["Kühlpumpe", "ÄÖÜ", "€", "±0.5 °C ½ m³"])
def test_text_survives_every_supported_encoding(object_client, encoding, name):
    object_client.commit_file(f"code;name\r\nM1;{name}\r\nM2;{name}\r\n".encode(encoding))

    assert get_stored_values("name") == {"M1": name, "M2": name}


SAVED_FORMS = {
    "semicolons": REGISTER.replace(",", ";"),
    "tabs": REGISTER.replace(",", "\t"),
    "space after delimiter": REGISTER.replace(",", ", "),
    "CRLF": REGISTER.replace("\n", "\r\n"),
    "CR": REGISTER.replace("\n", "\r"),
    "trailing delimiter": REGISTER.replace("\n", ",\n"),
    "empty rows": REGISTER.replace("\n", "\n\n , \n"),
    "end-of-file character": REGISTER + "\x1a",
    "decomposed accents": REGISTER.replace("ü", "u\u0308"),
    "no-break space": REGISTER.replace(" ", "\xa0"),
    "NUL padding": REGISTER.replace("lathe", "lathe\x00"),
    "line break in a name": REGISTER.replace("Big lathe", '"Big\nlathe"'),
    "header case and spacing": REGISTER.replace("code,name", " CODE , Object_Name "),
    "sep line": "sep=;\n" + REGISTER.replace(",", ";"),
    "title": "Register, North Works, 2027\n\n" + REGISTER.replace(",", ";"),
    "export details": "Name,Register\nExported,2027-03-01\n\n" + REGISTER,
    "group names above the header": "Identity,Details\n" + REGISTER,
    "repeated header": REGISTER.replace("M2", "code,name\nM2"),
    "repeated extra columns": "x,code,x,name\n1,007,2,Kühlpumpe\n3,M2,4,Big lathe",
    "short rows": "code,name,notes\n007,Kühlpumpe\nM2,Big lathe",
    "commas in every row": "code;name;Power, kW\n007;Kühlpumpe;1,5\nM2;Big lathe;7,5",
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(object_client, content):
    object_client.commit_file(content)

    assert get_stored_values("name") == {"007": "Kühlpumpe", "M2": "Big lathe"}


def test_notes_keep_their_line_breaks_and_quotation_marks(object_client):
    object_client.commit_file('code,name,notes\r\nM1,Lathe,"12"" chuck\r\nOil, weekly"\r\n')

    assert get_stored_values("notes") == {"M1": '12" chuck\nOil, weekly'}


def test_unknown_headers_are_found_below_a_title(object_client):
    content = "Liste, mars, 2027\n\nRepère;Libellé;Puissance\nM1;Tour;1,5\nM2;Scie;2,5"

    [sheet] = object_client.upload_file(content).json()["sheets"]

    assert [column["name"] for column in sheet["columns"]] == ["Repère", "Libellé", "Puissance"]


def test_file_with_one_column_is_not_split_at_commas(object_client):
    object_client.commit_file("Name\nPump, large\nLathe")

    assert sorted(get_stored_values("name").values()) == ["Lathe", "Pump, large"]


def test_row_number_counts_titles_and_empty_rows_but_not_line_breaks_in_cells(object_client):
    content = 'Register\n\ncode,name,notes\nM1,Lathe,"a\nb"\n\nM2,,'

    assert object_client.list_errors(content) == [(6, "A new object needs a name.")]


def test_unquoted_delimiter_makes_the_row_invalid(object_client):
    [(row_number, message)] = object_client.list_errors("code,name,notes\nM1,Pump, large,Leaks")

    assert row_number == 2
    assert message.startswith("This row has more cells than there are column names.")


def test_unclosed_quotation_mark_is_refused_with_its_row(object_client):
    response = object_client.upload_file('code,name\nM1,Lathe\nM2,"Mill\nM3,Saw')

    assert response.json()["message"].startswith("Row 3 has a quotation mark")
