"""Plans for compressed air and steam."""

from dev.demo.data.parts import INTAKE_FILTER
from dev.demo.data.people import ALEX, JO, SAM
from dev.demo.data.presets import MAINTENANCE_OFFICE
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
from wrenchline.plans.models import IntervalUnit, PlanOutput, ScheduleBasis, WorkKind

UTILITY_PLANS = [
    PlanSpec(
        object_code="CMP-01",
        title="Monthly compressor inspection",
        interval=(1, IntervalUnit.MONTH),
        lead_days=3,
        steps=[
            "Check oil level",
            Measurement("Outlet pressure", "bar", "5", "10", ("7.4", "9.4"), 0.2),
            "Drain condensate",
            "Test safety valve",
        ],
        assignee=ALEX,
        due_day=-3,
        past_cycle_count=6,
        routine_minutes=40,
        outcomes={
            0: Work(
                person=ALEX,
                days_late=2,
                minutes=45,
                parts=[Part("Compressor oil", "AA-OIL-46", "0.4", "l")],
                marked_step_count=2,
                step_entries={0: StepEntry("Topped up 0.4 l")},
                readings={1: "12"},
            )
        },
        events={
            0: EventSpec(EventType.FAULT, "Outlet pressure too high", person=ALEX, fault="READING")
        },
    ),
    PlanSpec(
        object_code="CMP-01",
        title="Change oil and filters",
        kind=WorkKind.MAINTENANCE,
        interval=(90, IntervalUnit.DAY),
        schedule_basis=ScheduleBasis.COMPLETION_DATE,
        lead_days=10,
        steps=[
            "Switch to the standby compressor, isolate and vent",
            "Drain the oil while it is warm",
            "Replace the oil filter and intake filter",
            "Refill and run for ten minutes",
            "Check for leaks and reset the service counter",
        ],
        assignee=ALEX,
        output=PlanOutput.EMAIL,
        recipient_group=MAINTENANCE_OFFICE,
        due_day=36,
        past_cycle_count=2,
        routine_minutes=120,
        routine_parts=[
            Part("Compressor oil", "AA-OIL-46", "18", "l"),
            Part("Oil filter", "AA-6305"),
            INTAKE_FILTER,
        ],
        routine_tools=["TW-200"],
    ),
    PlanSpec(
        object_code="DRY-01",
        title="Check dew point",
        interval=(1, IntervalUnit.MONTH),
        lead_days=3,
        steps=[
            Measurement("Pressure dew point", "°C", None, "7", ("3.0", "6.6"), 0.2),
            "Blow out the condenser fins",
            "Test the automatic drain",
        ],
        assignee=JO,
        deactivation_day=-11,
        due_day=8,
        past_cycle_count=6,
        routine_minutes=20,
    ),
    PlanSpec(
        object_code="BLR-01",
        title="Weekly boiler check",
        interval=(1, IntervalUnit.WEEK),
        lead_days=1,
        steps=[
            "Blow down the water level glass",
            "Test the low-water cut-out",
            Measurement("Boiler water pH", "pH", "10.5", "12", ("11.2", "11.3"), 0.3),
            Measurement("Conductivity", "µS/cm", None, "6000", ("3600", "4700"), 300),
            "Test the flame failure shutdown",
        ],
        assignee=JO,
        due_day=-1,
        past_cycle_count=26,
        outcomes={
            -17: Cancellation(SAM, "Boiler cold for the yearly shutdown."),
            -6: Work(
                person=JO,
                minutes=55,
                readings={3: "6450"},
                step_entries={
                    3: StepEntry("Blown down by hand until the water was back in range.")
                },
                fault="READING",
                cause="DIRT",
                feedback="FOLLOW-UP",
            ),
        },
        events={
            -6: EventSpec(
                EventType.FAULT,
                "Automatic blowdown valve stuck shut",
                person=JO,
                fault="BLOCKED",
                cause="DIRT",
                follow_up=FollowUp(
                    title="Overhaul the blowdown valve",
                    days_until_due=3,
                    assignee=JO,
                    outcome=Work(
                        person=JO,
                        minutes=150,
                        parts=[Part("Blowdown valve seat", "CT-2044")],
                        feedback="REPAIRED",
                    ),
                ),
            )
        },
    ),
]
