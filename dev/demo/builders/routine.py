"""Fills the cycles that a plan's table entry does not describe with routine work."""

from dataclasses import replace
from decimal import Decimal
from random import Random

from dev.demo.builders.plant import Plant
from dev.demo.data.people import TECHNICIANS
from dev.demo.specs import Cancellation, Measurement, PlanSpec, Work
from wrenchline.plans.recurrence import Recurrence

WEIGHTS_BY_DAYS_LATE = {-1: 25, 0: 65, 1: 6, 2: 4}
ASSIGNEE_WEIGHT = 4


def build_outcomes(plant: Plant, spec: PlanSpec) -> dict[int, Work | Cancellation]:
    """Return `spec.outcomes` with every past cycle, and with a reading for every measurement."""
    recurrence = Recurrence(plant.get_date(spec.due_day), *spec.interval)
    outcomes = dict(spec.outcomes)
    for index, cycle in enumerate(range(-spec.past_cycle_count, 0)):
        due_day = (recurrence.get_occurrence(cycle) - plant.today).days
        outcome = outcomes.get(cycle) or _choose_work(plant.random, spec, due_day)
        if isinstance(outcome, Work):
            progress = index / max(spec.past_cycle_count - 1, 1)
            readings = {
                step_index: _choose_reading(plant.random, step, progress)
                for step_index, step in enumerate(spec.steps)
                if isinstance(step, Measurement)
            }
            outcome = replace(outcome, readings={**readings, **outcome.readings})
        outcomes[cycle] = outcome
    return outcomes


def _choose_work(random: Random, spec: PlanSpec, due_day: int) -> Work:
    [days_late] = random.choices(list(WEIGHTS_BY_DAYS_LATE), list(WEIGHTS_BY_DAYS_LATE.values()))
    technicians = [
        person
        for person in TECHNICIANS
        if person.deactivation_day is None or due_day + days_late < person.deactivation_day
    ]
    weights = [ASSIGNEE_WEIGHT if person == spec.assignee else 1 for person in technicians]
    [person] = random.choices(technicians, weights)
    return Work(
        person=person,
        days_late=days_late,
        minutes=5 * round(spec.routine_minutes * random.uniform(0.8, 1.3) / 5),
        parts=spec.routine_parts,
        tools=spec.routine_tools,
        feedback="OK",
    )


def _choose_reading(random: Random, measurement: Measurement, progress: float) -> str:
    """Return the value of `measurement.trend` at `progress` (0 to 1), plus noise."""
    first_value, last_value = map(Decimal, measurement.trend)
    noise = Decimal(random.uniform(-measurement.noise, measurement.noise))
    value = first_value + (last_value - first_value) * Decimal(progress) + noise
    return str(value.quantize(first_value))
