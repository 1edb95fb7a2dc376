from wrenchline.core.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from wrenchline.imports.fields import ChoiceParser, ImportField, TextParser
from wrenchline.objects.models import ObjectStatus, ObjectType

# The fields whose parsed value is stored as it is. `code` only identifies the object.
VALUE_FIELD_NAMES = ("name", "type", "status", "manufacturer", "serial_no", "notes")

TYPE_SYNONYMS = {
    ObjectType.SITE: "Standort",
    ObjectType.BUILDING: "Gebäude",
    ObjectType.PLANT: "Anlage",
    ObjectType.ASSEMBLY: "Baugruppe",
    ObjectType.MACHINE: "Maschine",
    ObjectType.TOOL: "Werkzeug",
    ObjectType.MEASURING_INSTRUMENT: "instrument, measuring device, Messgerät, Messmittel",
    ObjectType.OTHER: "Sonstiges",
}
STATUS_SYNONYMS = {
    ObjectStatus.ACTIVE: "in service, in use, operational, aktiv, in Betrieb",
    ObjectStatus.OUT_OF_SERVICE: "out of order, down, außer Betrieb",
    ObjectStatus.RETIRED: "decommissioned, disposed, scrapped, stillgelegt, ausgemustert",
}

OBJECT_FIELDS = [
    ImportField(
        name="code",
        label="Code",
        hint="Finds an object that you already have. A blank code is generated.",
        parse_cell=TextParser(MAX_CODE_LENGTH),
        synonyms=(
            "object code, asset code, equipment code, object id, asset id, equipment id, "
            "object number, object no, asset number, asset no, equipment number, equipment no, "
            "machine number, machine no, inventory number, inventory no, asset tag, tag, "
            "tag number, tag no, Inventarnummer, Inventarnr, Equipmentnummer, id, number, Nummer, "
            "equipment, asset"
        ),
    ),
    ImportField(
        name="name",
        label="Name",
        hint="What people call the object.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms=(
            "object name, asset name, equipment name, machine name, item name, designation, "
            "Bezeichnung, Benennung, title, asset description, equipment description, "
            "description, Beschreibung, object, equipment, asset, item, model"
        ),
        is_required=True,
    ),
    ImportField(
        name="type",
        label="Type",
        hint="Such as Site, Building, Machine or Tool.",
        parse_cell=ChoiceParser(ObjectType, TYPE_SYNONYMS),
        synonyms="object type, asset type, equipment type, kind, category, Objekttyp, Typ, Art",
    ),
    ImportField(
        name="parent",
        label="Parent code",
        hint="The object that it is part of. A name works too, if only one object has it.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms=(
            "parent id, parent number, parent no, parent tag, parent asset id, parent asset code, "
            "parent object, parent asset, parent equipment, part of, belongs to, location code, "
            "location id, functional location, übergeordnet, übergeordnetes Objekt, "
            "technischer Platz, techn. Platz, location"
        ),
    ),
    ImportField(
        name="parent_name",
        label="Parent name",
        hint="Names a parent that is created, or finds one that has no code in the file.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms="parent asset name, parent description, location name, location description",
    ),
    ImportField(
        name="status",
        label="Status",
        hint="Active, Out of service or Retired.",
        parse_cell=ChoiceParser(ObjectStatus, STATUS_SYNONYMS),
        synonyms="object status, asset status, equipment status, state, Zustand",
    ),
    ImportField(
        name="manufacturer",
        label="Manufacturer",
        hint="Who made it.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms="make, maker, brand, mfr, mfg, OEM, Hersteller, Fabrikat",
    ),
    ImportField(
        name="serial_no",
        label="Serial number",
        hint="As on the nameplate.",
        parse_cell=TextParser(MAX_NAME_LENGTH),
        synonyms="serial, serial nr, S/N, Seriennummer, Seriennr, Fabriknummer",
    ),
    ImportField(
        name="notes",
        label="Notes",
        hint="Any other text.",
        parse_cell=TextParser(MAX_TEXT_LENGTH, is_multiline=True),
        synonyms=(
            "note, comments, comment, remarks, remark, Bemerkungen, Bemerkung, Notizen, "
            "description, Beschreibung"
        ),
    ),
]
