"""Five years of PV-01, with one of everything that a logbook must not hide."""

from dev.demo.data.people import ALEX, CHRIS, JO, MORGAN, SAM
from dev.demo.data.presets import INSPECTION_BODY, OFFICE_PRINTER
from dev.demo.specs import (
    Cancellation,
    EventSpec,
    FollowUp,
    Measurement,
    Part,
    PlanSpec,
    StepEntry,
    Work,
)
from wrenchline.events.models import EventType
from wrenchline.orders.models import StepOutcome
from wrenchline.plans.models import IntervalUnit, PlanOutput

VESSEL_PLANS = [
    PlanSpec(
        object_code="PV-01",
        title="Quarterly vessel inspection",
        interval=(3, IntervalUnit.MONTH),
        lead_days=7,
        steps=[
            "Check the shell, welds and feet for corrosion",
            Measurement("Working pressure", "bar", "6.5", "10", ("7.4", "7.8"), 0.2),
            "Test the condensate drain",
            "Check the seal on the safety valve",
        ],
        assignee=ALEX,
        due_day=50,
        past_cycle_count=20,
        # Cycle -15 stays unfinished for over six months, so cycle -13 is skipped.
        outcomes={
            -15: Cancellation(SAM, "Vessel was vented while its room was rebuilt.", days_late=192),
            -14: Work(person=CHRIS, days_late=106, minutes=50, feedback="OK"),
            -9: Work(person=JO, days_late=19, minutes=30, feedback="OK"),
            -6: Work(
                person=ALEX,
                minutes=45,
                step_entries={
                    0: StepEntry("Rust under the paint at the rear foot.", StepOutcome.NOT_OK)
                },
                cause="CORROSION",
                feedback="FOLLOW-UP",
            ),
            -1: Work(
                person=ALEX,
                minutes=40,
                step_entries={2: StepEntry("Slow to empty. Strainer changed.")},
                late_parts=[Part("Drain strainer", "NV-ST-15")],
                feedback="CLEANED",
            ),
        },
        events={
            -6: EventSpec(
                EventType.FAULT,
                "Surface rust at the weld of the rear foot",
                person=ALEX,
                fault="OTHER",
                cause="CORROSION",
                follow_up=FollowUp(
                    title="Remove rust and repaint the rear foot",
                    days_until_due=14,
                    assignee=CHRIS,
                    outcome=Work(
                        person=CHRIS,
                        days_late=-3,
                        minutes=180,
                        parts=[Part("Zinc primer", "PNT-0750", "0.5", "l")],
                        feedback="REPAIRED",
                    ),
                ),
            )
        },
    ),
    PlanSpec(
        object_code="PV-01",
        title="Wall thickness and safety valve test",
        interval=(1, IntervalUnit.YEAR),
        lead_days=30,
        steps=[
            "Isolate and vent the vessel",
            "Inspect the inside through the handhole",
            Measurement("Wall thickness", "mm", "6.5", None, ("8.00", "7.46"), 0.03, "UT-01"),
            Measurement("Opening pressure", "bar", "10.5", "11.5", ("11.0", "11.1"), 0.1),
            "Reseal and label the valve",
        ],
        assignee=ALEX,
        output=PlanOutput.BOTH,
        recipient_group=INSPECTION_BODY,
        printer=OFFICE_PRINTER,
        due_day=24,
        past_cycle_count=5,
        routine_minutes=210,
        routine_parts=[Part("Handhole gasket", "BV-G-150")],
        outcomes={
            -2: Work(
                person=ALEX,
                minutes=240,
                parts=[Part("Handhole gasket", "BV-G-150")],
                readings={3: "11.9"},
                step_entries={
                    3: StepEntry("Opens late on all three tries.", StepOutcome.NOT_OK),
                    4: StepEntry("Valve will be replaced.", StepOutcome.NOT_APPLICABLE),
                },
                fault="READING",
                feedback="FOLLOW-UP",
            )
        },
        events={
            -2: EventSpec(
                EventType.FAULT,
                "Safety valve opens at 11.9 bar. Vessel left vented.",
                person=ALEX,
                fault="READING",
                cause="CORROSION",
                follow_up=FollowUp(
                    title="Replace the safety valve",
                    days_until_due=1,
                    assignee=ALEX,
                    outcome=Work(
                        person=ALEX,
                        minutes=90,
                        parts=[Part("Safety valve 11 bar", "NV-25-110")],
                        feedback="REPLACED",
                    ),
                ),
            )
        },
    ),
]

VESSEL_EVENTS = {
    -1835: EventSpec(
        EventType.ACCEPTANCE,
        "Accepted by the inspection body after the water pressure test",
        person=SAM,
        minutes=240,
        readings={Measurement("Test pressure", "bar", "15.7", None): "15.8"},
    ),
    -1128: EventSpec(
        EventType.CONVERSION,
        "Manual drain cock replaced by an automatic drain",
        person=CHRIS,
        minutes=150,
        parts=[Part("Automatic condensate drain", "NV-AD-15")],
    ),
    -930: EventSpec(
        EventType.AUDIT_ACTION,
        "Insurer's audit: nameplate cleaned and maximum pressure marked on the gauge",
        person=MORGAN,
    ),
    -410: EventSpec(
        EventType.FAULT,
        "Air leak at the outlet flange",
        person=JO,
        fault="LEAK",
        void_reason="Wrong object. The leak is at the air dryer.",
    ),
    -96: EventSpec(
        EventType.REPAIR,
        "Replaced the fogged pressure gauge",
        person=ALEX,
        minutes=45,
        parts=[Part("Pressure gauge 0–16 bar", "ME-100-16")],
        readings={Measurement("Working pressure", "bar", "6.5", "10", instrument="PG-16"): "7.9"},
        cause="WEAR",
        feedback="REPLACED",
    ),
}
