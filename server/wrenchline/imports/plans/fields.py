from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.imports.fields import ChoiceParser, ImportField, TextParser
from wrenchline.imports.plans.dates import parse_date_cell
from wrenchline.imports.plans.intervals import parse_interval, parse_interval_unit, parse_lead_days
from wrenchline.imports.plans.steps import parse_step_texts
from wrenchline.imports.text import clean_line
from wrenchline.plans.models import WorkKind

KIND_SYNONYMS = {
    WorkKind.INSPECTION: "check, Inspektion, Prüfung",
    WorkKind.MAINTENANCE: "service, preventive, preventive maintenance, PM, Wartung",
}

PLAN_FIELDS = [
    ImportField(
        name="object",
        label="Object code",
        hint="The code of an object that you already have.",
        parse_cell=clean_line,
        synonyms=(
            "asset code, equipment code, object id, asset id, equipment id, asset number, "
            "asset no, equipment number, equipment no, asset tag, Inventarnummer, code, tag, "
            "asset, equipment, machine, Objekt"
        ),
        is_required=True,
    ),
    ImportField(
        name="title",
        label="Title",
        hint="Finds a plan that the object already has.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms=(
            "plan title, plan name, plan, task name, task, activity, job, name, Titel, Aufgabe, "
            "Bezeichnung, description"
        ),
        is_required=True,
    ),
    ImportField(
        name="kind",
        label="Kind",
        hint="Inspection or Maintenance.",
        parse_cell=ChoiceParser(WorkKind, KIND_SYNONYMS),
        synonyms="plan kind, plan type, work type, task type, type, category, Art",
    ),
    ImportField(
        name="interval",
        label="Interval",
        hint="Such as monthly, 3 months or 2 weeks.",
        parse_cell=parse_interval,
        synonyms=(
            "interval value, frequency, every, repeat, repeats, recurrence, cycle, period, "
            "Intervall, Zyklus, Turnus"
        ),
        is_required=True,
    ),
    ImportField(
        name="interval_unit",
        label="Interval unit",
        hint="Days, weeks, months or years, if the interval is only a number.",
        parse_cell=parse_interval_unit,
        synonyms="frequency unit, unit, units, period, Einheit",
    ),
    ImportField(
        name="start_date",
        label="Start date",
        hint="The first due date. Without one, a new plan starts today.",
        parse_cell=parse_date_cell,
        synonyms=(
            "start, starts, first due, first due date, next due, next due date, due date, due, "
            "Startdatum, Beginn, nächster Termin, date"
        ),
    ),
    ImportField(
        name="lead_days",
        label="Lead days",
        hint="How many days before the due date the order appears.",
        parse_cell=parse_lead_days,
        synonyms="lead time, lead time days, lead, days before, Vorlauf, Vorlauftage",
    ),
    ImportField(
        name="steps",
        label="Steps",
        hint="One step per line, or separated by semicolons.",
        parse_cell=parse_step_texts,
        synonyms="checklist steps, checklist, instructions, tasks, Schritte, Checkliste",
    ),
    ImportField(
        name="assignee",
        label="Assignee",
        hint="The e-mail address or name of a user.",
        parse_cell=clean_line,
        synonyms=(
            "assignee email, default assignee, assigned to, technician, responsible, "
            "verantwortlich, zuständig"
        ),
    ),
]
