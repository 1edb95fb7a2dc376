import type { Phone } from './Phone';

/** Answers the import's file picker. */
export async function chooseFile(phone: Phone, name: string, mimeType: string, buffer: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose file');
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

/** Chooses a CSV file as Excel saves it in Western Europe. */
export function chooseCsvFile(phone: Phone, name: string, lines: string[]) {
  return chooseFile(phone, name, 'text/csv', Buffer.from(lines.join('\r\n'), 'latin1'));
}
