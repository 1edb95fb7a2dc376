"""Spare parts that more than one table uses."""

from dev.demo.specs import Part

FOOD_GRADE_GREASE = Part("Food-grade grease", "LUB-H1-400", "0.2", "kg")
INTAKE_FILTER = Part("Intake filter", "AA-6211")
VALVE_SEAL_KIT = Part("Filling valve seal kit", "FF-40-118")
