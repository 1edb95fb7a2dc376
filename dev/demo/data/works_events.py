"""Events at North Works that were recorded outside an order, by object code and day offset."""

from dev.demo.data.parts import INTAKE_FILTER, VALVE_SEAL_KIT
from dev.demo.data.people import ALEX, CHRIS, JO, SAM
from dev.demo.data.pressure_vessel import VESSEL_EVENTS
from dev.demo.specs import EventSpec, FollowUp, Measurement, Part, Work
from wrenchline.events.models import EventType

WORKS_EVENTS = {
    "PV-01": VESSEL_EVENTS,
    "CMP-01": {
        -141: EventSpec(
            EventType.FAULT,
            "Tripped on high oil temperature. Cooler blown out.",
            person=CHRIS,
            minutes=80,
            fault="HEAT",
            cause="DIRT",
            feedback="CLEANED",
        ),
        -25: EventSpec(
            EventType.REPAIR,
            "Replaced intake filter",
            person=JO,
            minutes=30,
            parts=[INTAKE_FILTER],
            cause="DIRT",
            feedback="REPLACED",
        ),
    },
    "CMP-02": {
        -150: EventSpec(
            EventType.ACCEPTANCE,
            "Accepted after a four-hour test run",
            person=SAM,
            minutes=270,
            readings={Measurement("Outlet pressure", "bar", "5", "10", instrument="PG-16"): "7.5"},
        ),
    },
    "DRY-01": {
        -11: EventSpec(
            EventType.FAULT,
            "Condenser fan has seized. Dryer bypassed.",
            person=JO,
            minutes=40,
            fault="STOP",
            cause="WEAR",
            follow_up=FollowUp(title="Replace the condenser fan", days_until_due=14, assignee=ALEX),
        ),
    },
    "FIL-01": {
        -163: EventSpec(
            EventType.FAULT,
            "Valve 12 drips and underfills",
            person=ALEX,
            minutes=60,
            parts=[VALVE_SEAL_KIT],
            fault="LEAK",
            cause="WEAR",
            feedback="REPLACED",
        ),
        -119: EventSpec(
            EventType.CONVERSION,
            "Fitted change parts for the 0.75 l bottle",
            person=ALEX,
            minutes=420,
            parts=[Part("Star wheel set 0.75 l", "FF-40-750")],
            tools=["TW-200"],
        ),
    },
    "LAB-01": {
        -171: EventSpec(
            EventType.FAULT,
            "Labels jam in the magazine",
            person=CHRIS,
            minutes=35,
            fault="BLOCKED",
            cause="DIRT",
        ),
        -108: EventSpec(
            EventType.FAULT,
            "Labels sit crooked",
            person=JO,
            minutes=50,
            fault="OTHER",
            cause="LOOSE",
        ),
        -62: EventSpec(
            EventType.FAULT,
            "Glue heater failed",
            person=ALEX,
            minutes=110,
            parts=[Part("Heating cartridge", "ET-HC-400", "2")],
            fault="ELECTRIC",
            cause="WEAR",
            feedback="REPLACED",
        ),
        -33: EventSpec(
            EventType.FAULT,
            "Bottle sensor blinded by glue",
            person=JO,
            minutes=20,
            fault="STOP",
            cause="DIRT",
        ),
        -5: EventSpec(
            EventType.FAULT,
            "Glue roller is scored, so labels lift at full speed",
            person=JO,
            minutes=25,
            fault="OUTPUT",
            cause="WEAR",
            feedback="TEMPORARY",
            follow_up=FollowUp(title="Replace the glue roller", days_until_due=21, assignee=JO),
        ),
    },
    "CNV-01": {
        -16: EventSpec(
            EventType.FAULT,
            "Drive bearing rumbles",
            person=ALEX,
            fault="NOISE",
            void_reason="Wrong conveyor. Recorded again on Belt conveyor 2.",
        ),
    },
    "CNV-02": {
        -84: EventSpec(
            EventType.FAULT,
            "Side guide cracked by a bottle jam",
            person=CHRIS,
            fault="BROKEN",
            cause="OVERLOAD",
            follow_up=FollowUp(
                title="Weld the side guide",
                days_until_due=2,
                assignee=CHRIS,
                outcome=Work(
                    person=CHRIS, days_late=1, minutes=85, tools=["WLD-01"], feedback="REPAIRED"
                ),
            ),
        ),
        -15: EventSpec(
            EventType.FAULT, "Drive bearing rumbles", person=ALEX, fault="NOISE", cause="WEAR"
        ),
        -1: EventSpec(
            EventType.OTHER,
            "Extra check of the drive bearing",
            person=JO,
            minutes=10,
            readings={
                Measurement("Bearing temperature", "°C", None, "70", instrument="TH-03"): "66"
            },
        ),
    },
    "PAL-01-G": {
        -48: EventSpec(
            EventType.REPAIR,
            "Replaced split suction cups",
            person=ALEX,
            minutes=45,
            parts=[Part("Suction cup 60 mm", "SW-SC-60", "6")],
            fault="LEAK",
            cause="WEAR",
            feedback="REPLACED",
        ),
    },
    "BLR-01-P": {
        -120: EventSpec(
            EventType.REPAIR,
            "New bearings and shaft seal during the shutdown",
            person=JO,
            minutes=260,
            parts=[Part("Ball bearing 6305", "BRG-6305", "2"), Part("Shaft seal", "RP-MS-22")],
            tools=["BP-01", "TW-200"],
            cause="WEAR",
            feedback="REPAIRED",
        ),
    },
    "TW-050": {
        -132: EventSpec(
            EventType.FAULT,
            "Ratchet broke when dropped",
            person=CHRIS,
            fault="BROKEN",
            cause="EXTERNAL",
        ),
    },
}
