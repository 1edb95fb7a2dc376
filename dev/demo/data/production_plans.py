"""Plans for the filling line and the palletiser."""

from dev.demo.data.parts import FOOD_GRADE_GREASE, VALVE_SEAL_KIT
from dev.demo.data.people import ALEX, JO, SAM
from dev.demo.data.presets import WORKSHOP_PRINTER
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
from wrenchline.plans.models import IntervalUnit, PlanOutput, ScheduleBasis, WorkKind

PRODUCTION_PLANS = [
    PlanSpec(
        object_code="CNV-02",
        title="Lubricate conveyor bearings",
        kind=WorkKind.MAINTENANCE,
        interval=(2, IntervalUnit.WEEK),
        lead_days=2,
        steps=[
            Measurement("Bearing temperature", "°C", None, "70", ("44", "63"), 2, "TH-03"),
            Measurement("Bearing vibration", "mm/s", None, "4.5", ("1.8", "4.0"), 0.2, "VM-01"),
            "Stop and lock out the conveyor",
            "Grease the drive and idler bearings",
            "Check belt tension and tracking",
            "Refit the guards and test run",
        ],
        assignee=JO,
        output=PlanOutput.PRINT,
        printer=WORKSHOP_PRINTER,
        due_day=0,
        past_cycle_count=13,
        routine_minutes=35,
        routine_parts=[FOOD_GRADE_GREASE],
        routine_tools=["GG-01"],
    ),
    PlanSpec(
        object_code="FIL-01",
        title="Weekly filler safety check",
        interval=(1, IntervalUnit.WEEK),
        lead_days=3,
        steps=[
            "Test the emergency stops",
            "Test the guard door interlocks",
            "Clear broken glass from the star wheels",
            "Check that the spray nozzles are clear",
        ],
        assignee=JO,
        due_day=2,
        past_cycle_count=26,
        routine_minutes=25,
        outcomes={
            -17: Cancellation(SAM, "Line stopped for the yearly shutdown.", days_late=-1),
            -3: Work(
                person=JO,
                minutes=40,
                step_entries={
                    1: StepEntry("Filler keeps running with door 3 open.", StepOutcome.NOT_OK)
                },
                fault="ELECTRIC",
                feedback="FOLLOW-UP",
            ),
        },
        events={
            -3: EventSpec(
                EventType.FAULT,
                "Interlock of guard door 3 does not stop the filler. Door padlocked.",
                person=JO,
                fault="ELECTRIC",
                cause="CORROSION",
                follow_up=FollowUp(
                    title="Replace the interlock on door 3",
                    days_until_due=1,
                    assignee=ALEX,
                    outcome=Work(
                        person=ALEX,
                        minutes=70,
                        parts=[Part("Safety interlock switch", "OS-SW-24")],
                        late_parts=[Part("Cable gland M20", "EL-0420", "2")],
                        feedback="REPLACED",
                    ),
                ),
            )
        },
    ),
    PlanSpec(
        object_code="FIL-01-V",
        title="Inspect filling valves",
        interval=(1, IntervalUnit.MONTH),
        lead_days=7,
        steps=[
            "Look for drips with the bowl pressurised",
            Measurement("Bowl pressure", "bar", "3.5", "4.5", ("4.0", "4.3"), 0.1, "PG-16"),
            Measurement("Mean fill volume", "ml", "495", "505", ("501.5", "498.0"), 0.8),
            "Check the vent tubes and centring bells",
        ],
        assignee=ALEX,
        due_day=6,
        past_cycle_count=6,
        routine_minutes=60,
        outcomes={
            -2: Work(
                person=ALEX,
                days_late=4,
                minutes=95,
                parts=[VALVE_SEAL_KIT],
                step_entries={0: StepEntry("Valve 31 was damp, so I changed its seals.")},
                cause="WEAR",
                feedback="REPLACED",
            )
        },
    ),
    PlanSpec(
        object_code="CAP-01",
        title="Check capping torque",
        interval=(2, IntervalUnit.WEEK),
        lead_days=2,
        steps=[
            "Take one bottle from each of the eight heads",
            Measurement("Opening torque", "Nm", "1.2", "2", ("1.65", "1.50"), 0.1),
            "Check the chucks for wear",
            "Clean the cap chute",
        ],
        assignee=ALEX,
        due_day=9,
        past_cycle_count=13,
        routine_minutes=25,
        outcomes={
            -5: Work(
                person=ALEX,
                minutes=50,
                readings={1: "1.05"},
                step_entries={1: StepEntry("Clutch of head 6 had slipped. Reset to 1.6 Nm.")},
                fault="READING",
                cause="LOOSE",
                feedback="ADJUSTED",
            )
        },
    ),
    PlanSpec(
        object_code="PAL-01",
        title="Grease hoist chains and guides",
        kind=WorkKind.MAINTENANCE,
        interval=(30, IntervalUnit.DAY),
        schedule_basis=ScheduleBasis.COMPLETION_DATE,
        lead_days=5,
        steps=[
            "Lock out and insert both locking pins",
            "Clean and grease the chains and guide rails",
            Measurement("Chain elongation", "%", None, "2", ("0.8", "1.4")),
            Measurement("Gripper air pressure", "bar", "5.5", "6.5", ("5.9", "6.3"), 0.1, "PG-16"),
        ],
        due_day=4,
        past_cycle_count=6,
        routine_minutes=50,
        routine_parts=[FOOD_GRADE_GREASE],
        routine_tools=["GG-01"],
    ),
]
