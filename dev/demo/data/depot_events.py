"""Events at South Depot that were recorded outside an order, by object code and day offset."""

from dev.demo.data.people import ALEX, CHRIS, JO, MORGAN
from dev.demo.specs import EventSpec, FollowUp, Part, Work
from wrenchline.events.models import EventType

DEPOT_EVENTS = {
    "FLT-01": {
        -99: EventSpec(
            EventType.FAULT,
            "Lift cylinder leaks. Sent to the dealer.",
            person=CHRIS,
            minutes=45,
            fault="LEAK",
            cause="WEAR",
        ),
    },
    "DCK-02": {
        -6: EventSpec(
            EventType.FAULT,
            "Lip hinge bent by a reversing lorry",
            person=JO,
            fault="BROKEN",
            cause="EXTERNAL",
            follow_up=FollowUp(title="Straighten the lip hinge", days_until_due=15),
        ),
    },
    "RCK-01": {
        -57: EventSpec(
            EventType.AUDIT_ACTION,
            "Safety audit: load signs are missing in aisles 7 and 8",
            person=MORGAN,
            follow_up=FollowUp(
                title="Fit load signs in aisles 7 and 8",
                days_until_due=14,
                assignee=JO,
                outcome=Work(
                    person=JO,
                    days_late=6,
                    minutes=40,
                    parts=[Part("Load sign", "SW-LS-A3", "4")],
                    feedback="OK",
                ),
            ),
        ),
    },
    "EVP-01": {
        -155: EventSpec(
            EventType.FAULT,
            "Coil iced up after a defrost heater failed",
            person=JO,
            minutes=190,
            parts=[Part("Defrost heater", "PX-DH-900")],
            fault="OUTPUT",
            cause="DEFECT",
            feedback="REPLACED",
        ),
    },
    "GEN-01": {
        -38: EventSpec(
            EventType.OTHER,
            "Ran for three hours during a power cut. Refuelled.",
            person=ALEX,
            minutes=35,
            parts=[Part("Diesel", "FUEL-B7", "70", "l")],
        ),
    },
}
