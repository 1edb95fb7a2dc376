import pytest

from tests.factories import UserFactory
from wrenchline.accounts.mail import send_code_mail

pytestmark = pytest.mark.django_db

PURPOSES = ["invitation", "reset"]


@pytest.fixture
def render_mail(settings, mailoutbox):
    settings.PUBLIC_URL = "https://plant.example.com"

    def render_for_user(purpose, **user_fields):
        send_code_mail(user=UserFactory(**user_fields), purpose=purpose, code="ABCD2345")
        return mailoutbox[0]

    return render_for_user


@pytest.mark.parametrize("purpose", PURPOSES)
@pytest.mark.parametrize("expected_text", ["North Works", "https://plant.example.com", "ABCD2345"])
def test_both_parts_hold_organisation_server_and_code(render_mail, purpose, expected_text):
    message = render_mail(purpose)

    assert expected_text in message.body
    assert expected_text in message.alternatives[0].content


@pytest.mark.parametrize("purpose", PURPOSES)
def test_markup_in_a_name_stays_text(render_mail, purpose):
    message = render_mail(purpose, organisation__name="<b>Smith & Sons</b>")

    assert "<b>Smith & Sons</b>" in message.body
    assert "&lt;b&gt;Smith &amp; Sons&lt;/b&gt;" in message.alternatives[0].content
    assert "<b>" not in message.alternatives[0].content


def test_line_break_in_a_name_adds_no_header(render_mail):
    message = render_mail("invitation", organisation__name="A & B\r\nBcc: other@example.com")

    assert message.subject == "Join A & B Bcc: other@example.com on Wrenchline"


def test_reset_mail_omits_a_missing_organisation(render_mail):
    message = render_mail("reset", organisation=None, role="admin")

    assert "your Wrenchline account.\n" in message.body
