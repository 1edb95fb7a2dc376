import { capturePhoto, scanLabel, setCameraPermission } from '../support/camera';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createInspectionOrder, createMachine, LONG_NAME } from '../support/records';

test('scanner states', async ({ phone, organisation }) => {
  await createMachine(organisation, { serialNo: '4711' });
  await createMachine(organisation, { code: 'M2', name: LONG_NAME, serialNo: '4711' });
  await phone.signIn(organisation.technician);
  await setCameraPermission(phone, 'undetermined');
  await phone.tapButton('Scan');
  await captureScreen(phone, 'scan-permission');

  await setCameraPermission(phone, 'denied');
  await phone.tapButton('Continue');
  await captureScreen(phone, 'scan-denied');

  await phone.tapButton('Open settings');
  await captureScreen(phone, 'scan');

  await scanLabel(phone, 'XY-9');
  await captureScreen(phone, 'scan-unknown');

  await phone.tapButton('Scan again');
  await scanLabel(phone, '4711');
  await captureScreen(phone, 'scan-matches');

  await phone.tapButton(/^Inspect the intercooler/);
  await captureScreen(phone, 'scan-result-long-name');

  await phone.tapButton('Record event');
  await phone.tapButton(/^Object:/);
  await phone.tapButton('Scan');
  await captureScreen(phone, 'scan-picker');

  await scanLabel(phone, 'M1');
  await capturePhoto(phone);
  await captureScreen(phone, 'event-entry-photo');
});

test('scanned object with its photo and manual', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.tapButton('Scan');
  await scanLabel(phone, 'CMP-01');
  await captureScreen(phone, 'scan-result');

  await phone.tapButton(/^Screw compressor 1/);
  await phone.getControl('tab', 'Files 2').click();
  await captureScreen(phone, 'object-attachments');

  await phone.tapButton('Photo 1 of 1');
  await captureScreen(phone, 'photo-viewer');

  await phone.tapButton('Zoom in or out');
  await captureScreen(phone, 'photo-viewer-zoomed');
});

test('refused and waiting photos', async ({ phone, organisation }) => {
  await createInspectionOrder(organisation);
  await phone.signIn(organisation.technician);
  await phone.tapButton(/Inspect compressor/);
  const json = { code: 'invalid', message: 'This photo is damaged or incomplete.', fields: {} };
  await phone.page.route('**/attachments', route => route.fulfill({ status: 422, json }));
  await capturePhoto(phone);
  await phone.getText(json.message).waitFor();
  await phone.setOffline(true);
  await capturePhoto(phone);
  await captureScreen(phone, 'order-photos');

  await phone.tapButton('Back');
  await phone.tapButton('Sync: needs your attention');
  await captureScreen(phone, 'sync-uploads');

  await phone.tapButton('Photo · Not saved');
  await captureScreen(phone, 'photo-viewer-refused');
});
