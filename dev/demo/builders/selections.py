from dev.demo.builders.plant import Plant
from dev.demo.data.people import ACTIVE_PEOPLE
from dev.demo.data.selections import SELECTIONS
from wrenchline.selections.models import SavedSelection
from wrenchline.selections.serializers import SelectionFilterSerializer


def add_selections(plant: Plant) -> None:
    for name, spec in SELECTIONS.items():
        location = plant.objects[spec.location_code] if spec.location_code else None
        stored_filter = SelectionFilterSerializer({**vars(spec), "location": location}).data
        for person in ACTIVE_PEOPLE:
            plant.add_record(
                SavedSelection(
                    user=plant.users[person], name=name, filter=stored_filter, sort=spec.sort
                )
            )
