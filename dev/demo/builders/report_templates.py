from dev.demo.builders.plant import Plant
from dev.demo.data.report_templates import REPORT_TEMPLATES
from wrenchline.reports.models import ReportTemplate
from wrenchline.reports.serializers import ReportDefinitionSerializer


def add_report_templates(plant: Plant) -> None:
    for body in REPORT_TEMPLATES:
        values = ReportDefinitionSerializer().run_validation(body)
        plant.add_record(ReportTemplate(**values))
