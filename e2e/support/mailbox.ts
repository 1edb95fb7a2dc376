import { randomUUID } from 'node:crypto';

import { MAILBOX_URL } from './environment';

/** All tests share one mailbox, so each uses addresses of its own. */
export function buildUniqueAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function listMessages(address: string) {
  const response = await fetch(`${MAILBOX_URL}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

export function setDeliveryFailing(address: string, isFailing: boolean) {
  return fetch(`${MAILBOX_URL}/failing/${address}`, { method: isFailing ? 'PUT' : 'DELETE' });
}
