"""Builds all tables into one organisation and stores the result."""

from collections import defaultdict
from uuid import UUID

from dev.demo.builders.attachments import add_attachment
from dev.demo.builders.changes import add_change
from dev.demo.builders.events import add_event
from dev.demo.builders.master_data import add_master_data
from dev.demo.builders.orders import add_one_off_order
from dev.demo.builders.plans import add_plan
from dev.demo.builders.plant import Plant
from dev.demo.builders.report_templates import add_report_templates
from dev.demo.builders.selections import add_selections
from dev.demo.data.attachments import ATTACHMENTS
from dev.demo.data.calibration_plans import CALIBRATION_PLANS
from dev.demo.data.changes import CHANGES
from dev.demo.data.depot_events import DEPOT_EVENTS
from dev.demo.data.depot_plans import DEPOT_PLANS
from dev.demo.data.orders import ONE_OFF_ORDERS
from dev.demo.data.pressure_vessel import VESSEL_PLANS
from dev.demo.data.production_plans import PRODUCTION_PLANS
from dev.demo.data.utility_plans import UTILITY_PLANS
from dev.demo.data.works_events import WORKS_EVENTS
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.models import WorkOrder
from wrenchline.plans.calibration import refresh_calibration
from wrenchline.resources.calibration import compute_calibration_state
from wrenchline.resources.models import CalibrationState, Resource

PLANS = [*UTILITY_PLANS, *VESSEL_PLANS, *PRODUCTION_PLANS, *DEPOT_PLANS, *CALIBRATION_PLANS]


def insert_plant(write: WriteTransaction, email_domain: str) -> None:
    plant = Plant(write, write.organisation.get_today(), email_domain)
    add_master_data(plant)
    _add_history(plant)
    _assign_order_numbers(plant)
    for attachment_spec in ATTACHMENTS:
        add_attachment(plant, attachment_spec)
    add_selections(plant)
    add_report_templates(plant)
    plant.insert_records()
    _store_calibration_states(plant)


def _add_history(plant: Plant) -> None:
    for plan_spec in PLANS:
        add_plan(plant, plan_spec)
    for object_code, events_by_day in (WORKS_EVENTS | DEPOT_EVENTS).items():
        for day_offset, event_spec in events_by_day.items():
            occurred_at = plant.choose_start_time(plant.get_date(day_offset))
            add_event(plant, event_spec, plant.objects[object_code], occurred_at)
    for object_code, orders_by_day in ONE_OFF_ORDERS.items():
        for day_offset, order_spec in orders_by_day.items():
            created_at = plant.choose_start_time(plant.get_date(day_offset))
            add_one_off_order(plant, order_spec, plant.objects[object_code], created_at)
    for change_spec in CHANGES:
        add_change(plant, change_spec)


def _assign_order_numbers(plant: Plant) -> None:
    orders = sorted(plant.get_records(WorkOrder), key=lambda order: order.created_at)
    for number, order in enumerate(orders, start=1):
        order.number = number


def _store_calibration_states(plant: Plant) -> None:
    """The server derives these from stored calibration orders, so this runs after the insert."""
    write = plant.write
    for spec in CALIBRATION_PLANS:
        refresh_calibration(write, plant.objects[spec.object_code])
    resource_ids_by_state: dict[CalibrationState, list[UUID]] = defaultdict(list)
    for resource in plant.get_records(Resource):
        if tool := resource.tool_object:
            state = compute_calibration_state(write.organisation, tool, resource.recorded_at)
            resource_ids_by_state[state].append(resource.id)
    for state, resource_ids in resource_ids_by_state.items():
        resources = Resource.objects.filter(id__in=resource_ids)
        write.update_records(resources, tool_calibration_state=state)
