from datetime import date

import pytest
from django.core.management import CommandError, call_command

from wrenchline.imports.tests.helpers import get_stored_values
from wrenchline.plans.models import MaintenancePlan

REGISTER = "code,name,type,parent\nS1,Works,site,\nM1,Lathe,machine,S1"
INVALID_REGISTER = "code,name,status\nM1,Lathe,\nM2,Mill,lost"
AMBIGUOUS_PLANS = "object code,title,interval,start date\nM1,Oil,weekly,03/04/2027"


@pytest.fixture
def run_command(planner, tmp_path):
    def run_with_file(name, content, *arguments):
        path = tmp_path / "register.csv"
        path.write_text(content, encoding="utf-8")
        call_command(name, path, "--user", planner.email.upper(), *arguments)

    return run_with_file


def test_known_headers_need_no_options(run_command):
    run_command("import_objects", REGISTER)

    assert get_stored_values("parent__code") == {"S1": None, "M1": "S1"}


def test_dry_run_reports_and_stores_nothing(run_command, capsys):
    run_command("import_objects", "Tag,Name,Colour\nM1,Lathe,red\n,Vice,", "--dry-run")

    assert get_stored_values("name") == {}
    assert capsys.readouterr().out.splitlines() == [
        'Mapping: code="Tag", name="Name"',
        'Ignored columns: "Colour"',
        "Rows: 2 new, 0 changed, 0 unchanged, 0 invalid",
        "Generated codes: 1, created parents: 0",
        "Dry run: nothing was stored.",
    ]


def test_options_map_a_grouped_export(run_command):
    run_command(
        "import_objects",
        "Station;Text;Lift;Text\n00031;Nordmühle;1001;Lift 1\n;;1002;Lift 2",
        *("--code-column", "lift", "--name-column", "D"),
        *("--parent-column", "Station", "--parent-name-column", "B"),
        *("--blank-parent-repeats", "--create-missing-parents"),
    )

    expected_parents = {"00031": None, "1001": "Nordmühle", "1002": "Nordmühle"}
    assert get_stored_values("parent__name") == expected_parents


def test_empty_column_option_leaves_a_field_out(run_command):
    run_command("import_objects", REGISTER, "--type-column", "", "--default-type", "tool")

    assert get_stored_values("type") == {"S1": "tool", "M1": "tool"}


@pytest.mark.parametrize("arguments", [[], ["--dry-run"]])
def test_invalid_row_is_listed_and_fails_the_command(run_command, capsys, arguments):
    with pytest.raises(CommandError, match="1 row is invalid"):
        run_command("import_objects", INVALID_REGISTER, *arguments)

    assert capsys.readouterr().err.startswith('Row 3, column C (status), value "lost": Use one of')
    assert get_stored_values("name") == {}


def test_skipped_rows_do_not_fail_the_command(run_command):
    run_command("import_objects", INVALID_REGISTER, "--skip-invalid-rows")

    assert get_stored_values("name") == {"M1": "Lathe"}


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ([], r"Choose the column that holds the name. \(--name-column\)"),
        (["--name-column", "Label"], 'matches none of the columns "code", "Text", "Text"'),
        (["--name-column", "Text"], "matches the columns B, C"),
    ],
)
def test_unresolved_column_fails_with_the_remedy(run_command, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_command("import_objects", "code,Text,Text\nM1,Lathe,Lathe", *arguments)


def test_technician_cannot_import(run_command, technician):
    with pytest.raises(CommandError, match="is not an active planner or administrator"):
        run_command("import_objects", REGISTER, "--user", technician.email)


def test_missing_file_fails_with_its_path(planner, tmp_path):
    with pytest.raises(CommandError, match=r"absent\.csv: No such file"):
        call_command("import_objects", tmp_path / "absent.csv", "--user", planner.email)


def test_ambiguous_date_fails_with_the_option_that_resolves_it(run_command, machine):
    with pytest.raises(CommandError, match=r"3 Apr 2027 or 4 Mar 2027.*--date-order"):
        run_command("import_plans", AMBIGUOUS_PLANS)


def test_date_order_option_decides_the_date(run_command, machine):
    run_command("import_plans", AMBIGUOUS_PLANS, "--date-order", "day_first")

    assert MaintenancePlan.objects.get().start_date == date(2027, 4, 3)
