"""Plans for South Depot."""

from dev.demo.data.people import CHRIS, JO
from dev.demo.data.presets import REFRIGERATION_CONTRACTOR
from dev.demo.specs import Measurement, Part, PlanSpec, StepEntry, Work
from wrenchline.orders.models import StepOutcome
from wrenchline.plans.models import IntervalUnit, PlanOutput

DEPOT_PLANS = [
    PlanSpec(
        object_code="FLT-01",
        title="Weekly forklift check",
        interval=(1, IntervalUnit.WEEK),
        lead_days=2,
        steps=[
            "Check the forks, chains and mast",
            "Test the brakes, horn and lights",
            "Look for hydraulic leaks",
            "Top up the battery water",
        ],
        assignee=JO,
        due_day=1,
        past_cycle_count=26,
        routine_minutes=20,
        # Cycle -14 stays unfinished while the forklift is away, so cycles -12 and -11 are skipped.
        outcomes={
            -14: Work(
                person=CHRIS,
                days_late=22,
                minutes=30,
                step_entries={0: StepEntry("Back from the dealer with a new lift cylinder.")},
                feedback="OK",
            ),
            -13: Work(person=JO, days_late=17, minutes=15, feedback="OK"),
        },
    ),
    PlanSpec(
        object_code="CHL-01",
        title="Refrigeration check",
        interval=(1, IntervalUnit.MONTH),
        lead_days=7,
        steps=[
            Measurement("Room temperature", "°C", "-24", "-18", ("-19.4", "-21.6"), 0.4, "TH-03"),
            "Check the sight glass for bubbles",
            "Look for oil traces at the joints",
            "Clean the condenser",
            "Test the trapped-person alarm",
        ],
        assignee=JO,
        output=PlanOutput.EMAIL,
        recipient_group=REFRIGERATION_CONTRACTOR,
        due_day=5,
        past_cycle_count=6,
        routine_minutes=55,
        has_failed_send=True,
    ),
    PlanSpec(
        object_code="FIRE-01",
        title="Quarterly fire safety round",
        interval=(3, IntervalUnit.MONTH),
        lead_days=14,
        steps=[
            "Check the seal and gauge of each extinguisher",
            "Test the emergency lights",
            "Check that the fire doors close by themselves",
            "Check that the escape routes are clear",
        ],
        due_day=12,
        past_cycle_count=2,
        routine_minutes=75,
        outcomes={
            -1: Work(
                person=JO,
                minutes=110,
                parts=[Part("Emergency light battery", "EL-3612", "2")],
                step_entries={
                    1: StepEntry("Two lights in aisle 5 stayed dark.", StepOutcome.NOT_OK)
                },
                fault="ELECTRIC",
                cause="WEAR",
                feedback="REPLACED",
            )
        },
    ),
]
