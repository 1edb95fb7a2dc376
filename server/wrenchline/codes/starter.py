"""General-purpose codes with which an administrator can fill the empty lists."""

from wrenchline.codes.models import CodeList

STARTER_CODES = {
    CodeList.CAUSE: {
        "WEAR": "Normal wear",
        "LUBE": "Lack of lubrication",
        "DIRT": "Dirt or contamination",
        "CORROSION": "Corrosion",
        "OVERLOAD": "Overload",
        "LOOSE": "Loose or misaligned part",
        "OPERATION": "Operating error",
        "DEFECT": "Material or installation defect",
        "EXTERNAL": "External damage",
        "UNKNOWN": "Cause unknown",
    },
    CodeList.FAULT: {
        "STOP": "Stopped or does not start",
        "LEAK": "Leak",
        "NOISE": "Noise or vibration",
        "HEAT": "Overheating",
        "BLOCKED": "Blocked or jammed",
        "BROKEN": "Broken or cracked part",
        "ELECTRIC": "Electrical or control fault",
        "OUTPUT": "Low output",
        "READING": "Reading out of limits",
        "OTHER": "Other fault",
    },
    CodeList.FEEDBACK: {
        "OK": "Completed as planned",
        "ADJUSTED": "Adjusted",
        "CLEANED": "Cleaned or lubricated",
        "REPAIRED": "Repaired",
        "REPLACED": "Part replaced",
        "TEMPORARY": "Temporary repair",
        "FOLLOW-UP": "Follow-up work needed",
        "NO-FAULT": "No fault found",
    },
}
