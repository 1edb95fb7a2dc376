from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from wrenchline.accounts.models import User


def send_code_mail(*, user: User, purpose: str, code: str) -> None:
    """Send `code` to `user`, with the templates that are named after `purpose`."""
    context = {"user": user, "code": code, "public_url": settings.PUBLIC_URL}
    # The organisation's name can hold a line break, which a header cannot.
    subject = " ".join(render_to_string(f"accounts/{purpose}_subject.txt", context).split())
    send_mail(
        subject=subject,
        message=render_to_string(f"accounts/{purpose}.txt", context),
        html_message=render_to_string(f"accounts/{purpose}.html", {**context, "subject": subject}),
        from_email=None,
        recipient_list=[user.email],
    )
