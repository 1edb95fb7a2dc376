"""A valid request body for each kind of resource, without its parent."""

TIME = {"kind": "time", "minutes": 30}
PART = {"kind": "part", "partName": "Intake filter", "quantity": "2", "unit": "pcs"}
MEASUREMENT = {
    "kind": "measurement",
    "measurementName": "Outlet pressure",
    "measuredValue": "8",
    "unit": "bar",
    "lowerLimit": "5",
    "upperLimit": "10",
}
