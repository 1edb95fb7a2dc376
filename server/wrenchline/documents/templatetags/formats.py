"""Filters for `{% load formats %}`. Each returns "" for None.

An instant is shown in Django's current time zone, which `render_pdf` sets to the organisation's.
"""

from datetime import date, datetime
from decimal import Decimal

from django import template
from django.utils import dateformat, timezone

from wrenchline.codes.models import Code

register = template.Library()


@register.filter
def format_date(value: date | None) -> str:
    """Format a date, or the local day of an instant, as "1 Mar 2027"."""
    if isinstance(value, datetime):
        value = timezone.localdate(value)
    return dateformat.format(value, "j M Y") if value else ""


@register.filter
def format_datetime(instant: datetime | None) -> str:
    """Format `instant` as "1 Mar 2027, 09:05"."""
    return dateformat.format(timezone.localtime(instant), "j M Y, H:i") if instant else ""


@register.filter
def format_decimal(value: Decimal | str | None) -> str:
    """Format `value` exactly, without trailing zeros or an exponent."""
    return "" if value is None else f"{Decimal(value).normalize():f}"


@register.filter
def format_minutes(total_minutes: int | None) -> str:
    """Format a duration as "45 min", "2 h" or "1 h 30"."""
    if total_minutes is None:
        return ""
    hours, minutes = divmod(total_minutes, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes:02}" if minutes else f"{hours} h"


@register.filter
def format_limits(lower_limit: Decimal | str | None, upper_limit: Decimal | str | None) -> str:
    """Format the limits of a measurement as "5 to 10", "min. 5" or "max. 10"."""
    lower_text, upper_text = format_decimal(lower_limit), format_decimal(upper_limit)
    if lower_text and upper_text:
        return f"{lower_text} to {upper_text}"
    if lower_text:
        return f"min. {lower_text}"
    return f"max. {upper_text}" if upper_text else ""


@register.filter
def format_code(code: Code | None) -> str:
    """Format an entry of a code list as "Wear (C1)"."""
    return f"{code.text} ({code.code})" if code else ""
