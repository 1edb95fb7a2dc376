from wrenchline.codes.models import CodeList

MAINTENANCE_OFFICE = "Maintenance office"
INSPECTION_BODY = "Inspection body"
REFRIGERATION_CONTRACTOR = "Refrigeration contractor"

RECIPIENT_GROUPS = {
    MAINTENANCE_OFFICE: ["maintenance@example.com", "shift-lead@example.com"],
    INSPECTION_BODY: ["inspector@example.com", "safety-officer@example.com"],
    REFRIGERATION_CONTRACTOR: ["cooling-service@example.com", "depot-manager@example.com"],
}

WORKSHOP_PRINTER = "Workshop printer"
OFFICE_PRINTER = "Planning office"

PRINTERS = {
    WORKSHOP_PRINTER: "A4 laser printer beside the tool store",
    OFFICE_PRINTER: "Colour printer on the first floor, room 1.04",
}

# The active codes are the server's starter codes.
DEACTIVATED_CODES = {CodeList.CAUSE: {"MISC": "Miscellaneous"}}
