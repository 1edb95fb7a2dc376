"""The inbox page and the JSON routes that browser tests call."""

from http import HTTPStatus
from typing import Any

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.urls import path
from django.utils.http import content_disposition_header
from django.views.decorators.http import require_http_methods, require_safe

from dev.server.mailbox.inbox import ALL_ADDRESSES, Inbox, Message

inbox = Inbox()


@require_safe
def render_inbox(request: HttpRequest) -> HttpResponse:
    context = {
        "messages": inbox.messages[::-1],
        "is_all_failing": ALL_ADDRESSES in inbox.failing_addresses,
        "failing_addresses": sorted(inbox.failing_addresses - {ALL_ADDRESSES}),
    }
    return render(request, "inbox.html", context)


@require_safe
def list_messages(request: HttpRequest) -> HttpResponse:
    messages = inbox.find_messages(request.GET.get("to", ""))
    return JsonResponse([_serialize_message(message) for message in messages], safe=False)


@require_safe
def download_attachment(request: HttpRequest, message_id: str, index: int) -> HttpResponse:
    message = next((message for message in inbox.messages if message.id == message_id), None)
    if message is None or index >= len(message.attachments):
        raise Http404
    attachment = message.attachments[index]
    disposition = content_disposition_header(as_attachment=True, filename=attachment.file_name)
    return HttpResponse(
        attachment.content, attachment.content_type, headers={"Content-Disposition": disposition}
    )


@require_http_methods(["PUT", "DELETE"])
def set_failing(request: HttpRequest, address: str) -> HttpResponse:
    if request.method == "PUT":
        inbox.failing_addresses.add(address.lower())
    else:
        inbox.failing_addresses.discard(address.lower())
    return HttpResponse(status=HTTPStatus.NO_CONTENT)


def _serialize_message(message: Message) -> dict[str, Any]:
    return {
        "id": message.id,
        "to": message.recipients,
        "subject": message.subject,
        "text": message.text,
        "attachments": [
            {"fileName": attachment.file_name, "text": attachment.text}
            for attachment in message.attachments
        ],
    }


urlpatterns = [
    path("", render_inbox),
    path("messages", list_messages),
    path("messages/<message_id>/attachments/<int:index>", download_attachment, name="attachment"),
    path("failing/<address>", set_failing),
]
