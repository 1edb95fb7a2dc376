"""One-off orders that the planner created, by object code and day offset of the creation."""

from dev.demo.data.people import ALEX, SAM
from dev.demo.specs import Cancellation, OrderSpec, Part, Work
from wrenchline.plans.models import WorkKind

ONE_OFF_ORDERS = {
    "DB-A": {
        -135: OrderSpec(
            title="Retighten the busbar joints",
            description="Only possible during the yearly shutdown.",
            days_until_due=14,
            assignee=ALEX,
            steps=["Isolate and prove dead", "Tighten each joint to 70 Nm", "Refit the covers"],
            outcome=Work(person=ALEX, minutes=200, tools=["TW-200"], feedback="OK"),
        ),
    },
    "CMP-03": {
        -175: OrderSpec(
            title="Overhaul the cylinder heads",
            days_until_due=30,
            outcome=Cancellation(SAM, "The compressor is being retired.", days_late=-5),
        ),
    },
    "PCK-01": {
        -9: OrderSpec(
            title="Replace the infeed belt",
            days_until_due=7,
            assignee=ALEX,
            steps=["Lock out the packer", "Replace and tension the belt", "Pack ten test cases"],
            outcome=Work(
                person=ALEX,
                minutes=105,
                parts=[Part("Toothed belt", "SW-TB-1800")],
                cause="WEAR",
                feedback="REPLACED",
            ),
        ),
    },
    "SEP-01": {
        -3: OrderSpec(
            title="Inspect the oil separator",
            description="The water authority wants the result in writing.",
            kind=WorkKind.INSPECTION,
            days_until_due=21,
            steps=["Check the oil and sludge layers", "Test the float valve", "Test the alarm"],
        ),
    },
}
