"""Calibration plans, which together give every calibration state."""

from dev.demo.data.people import ALEX, JO, SAM
from dev.demo.specs import EventSpec, FollowUp, Measurement, PlanSpec, Step, StepEntry, Work
from wrenchline.events.models import EventType
from wrenchline.orders.models import StepOutcome
from wrenchline.plans.models import IntervalUnit

PRESSURE_GAUGE_STEPS: list[Step] = [
    "Check that it reads zero when vented",
    Measurement("Reading at 5 bar", "bar", "4.9", "5.1", ("5.02", "5.02")),
    Measurement("Reading at 10 bar", "bar", "9.9", "10.1", ("10.04", "10.04")),
]

CALIBRATION_PLANS = [
    # Calibrated by its certificate, which expires soon.
    PlanSpec(
        object_code="TW-200",
        title="Calibrate torque wrench",
        interval=(1, IntervalUnit.YEAR),
        lead_days=21,
        steps=[
            "Release five times at the highest setting",
            Measurement("Torque at 120 Nm", "Nm", "115.2", "124.8"),
            "Attach the new calibration label",
        ],
        assignee=ALEX,
        is_calibration=True,
        has_certificate=True,
        due_day=13,
    ),
    # Calibrated by a completed order.
    PlanSpec(
        object_code="SCL-04",
        title="Calibrate floor scale",
        interval=(3, IntervalUnit.MONTH),
        lead_days=7,
        steps=[
            "Clean under the platform and set to zero",
            Measurement("Reading at 500 kg", "kg", "499.5", "500.5", ("500.1", "500.2")),
            "Repeat on each corner",
        ],
        assignee=JO,
        is_calibration=True,
        has_certificate=True,
        due_day=45,
        past_cycle_count=2,
        routine_minutes=45,
    ),
    # In calibration throughout the history of the pressure vessel.
    PlanSpec(
        object_code="UT-01",
        title="Calibrate wall thickness gauge",
        interval=(1, IntervalUnit.YEAR),
        lead_days=14,
        steps=[
            "Check the probe face and cable",
            Measurement("Reading on 10 mm block", "mm", "9.95", "10.05", ("10.00", "10.02"), 0.01),
        ],
        assignee=ALEX,
        is_calibration=True,
        has_certificate=True,
        due_day=290,
        past_cycle_count=5,
    ),
    # Calibration overdue.
    PlanSpec(
        object_code="TH-03",
        title="Calibrate infrared thermometer",
        interval=(1, IntervalUnit.YEAR),
        lead_days=14,
        steps=[
            "Clean the lens",
            Measurement("Reading at 0 °C", "°C", "-1", "1"),
            Measurement("Reading at 100 °C", "°C", "98.5", "101.5"),
        ],
        assignee=JO,
        is_calibration=True,
        has_certificate=True,
        due_day=-2,
    ),
    # Failed calibration. The orders and events that used the gauge are its affected work.
    PlanSpec(
        object_code="PG-16",
        title="Calibrate test pressure gauge",
        interval=(26, IntervalUnit.WEEK),
        lead_days=14,
        steps=PRESSURE_GAUGE_STEPS,
        assignee=ALEX,
        is_calibration=True,
        has_certificate=True,
        due_day=174,
        past_cycle_count=2,
        outcomes={
            -1: Work(
                person=ALEX,
                minutes=40,
                step_entries={0: StepEntry("Pointer rests at 0.3 bar.", StepOutcome.NOT_OK)},
                readings={1: "5.35", 2: "10.45"},
                fault="READING",
                feedback="FOLLOW-UP",
            )
        },
        events={
            -1: EventSpec(
                EventType.FAULT,
                "Gauge reads about 0.4 bar too high",
                person=ALEX,
                fault="READING",
                cause="OVERLOAD",
                follow_up=FollowUp(
                    title="Review readings taken with this gauge", days_until_due=21, assignee=SAM
                ),
            )
        },
    ),
    # Never calibrated.
    PlanSpec(
        object_code="PG-17",
        title="Calibrate digital pressure gauge",
        interval=(26, IntervalUnit.WEEK),
        lead_days=14,
        steps=PRESSURE_GAUGE_STEPS,
        is_calibration=True,
        due_day=11,
    ),
]
