import type { Phone } from './Phone';

/** Goes from Home to the detail of the one object that the search for `code` finds. */
export async function openObjectDetail(phone: Phone, code: string) {
  await phone.openMenuEntry('Objects');
  await phone.page.getByLabel('Name, code or serial number').fill(code);
  await phone.tapButton(new RegExp(`${code} ·`));
}

export async function chooseObjectAction(phone: Phone, label: string) {
  await phone.tapButton('More actions');
  await phone.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}
