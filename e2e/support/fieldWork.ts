/** Field work that several tests perform through the screens. */
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function addStaffTime(phone: Phone, minutes: number) {
  await phone.tapButton('Add staff time');
  await phone.getField('Minutes').fill(String(minutes));
  await phone.tapButton('Save');
  await expect(phone.getSheet('Add resource')).toBeHidden();
}

/** Leaves the sheet open with 12 bar and the limits 5 to 10. */
export async function fillOutOfLimitMeasurement(phone: Phone) {
  await phone.tapButton('Add measurement');
  await phone.getField('Quantity measured').fill('Outlet pressure');
  await phone.getField('Value').fill('12');
  await phone.getField('Unit').fill('bar');
  await phone.getField('Lower limit').fill('5');
  await phone.getField('Upper limit').fill('10');
}

/** Records a repair with 30 minutes of staff time. It starts and ends on Home. */
export async function recordRepair(
  phone: Phone,
  description: string,
  objectName = 'Screw compressor',
) {
  await phone.openMenuEntry('Record Event');
  await phone.chooseOption('Object', objectName);
  await phone.getControl('radio', 'Repair').click();
  await phone.getField('Description').fill(description);
  await addStaffTime(phone, 30);
  await phone.tapButton('Save event');
  await expect(phone.getButton('Save event')).toBeHidden();
}

export async function markStep(phone: Phone, text: string) {
  await phone.getControl('checkbox', text).click();
  await expect(phone.getControl('checkbox', text)).toBeChecked();
}

/** Waits on Home until the queue is empty and the replica is current. */
export function waitForSync(phone: Phone) {
  return expect(phone.getButton('Sync: up to date')).toBeVisible();
}
