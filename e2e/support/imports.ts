import type { Phone } from './Phone';

/** Answers the import's file picker with a CSV file as Excel saves it in Western Europe. */
export async function chooseCsvFile(phone: Phone, name: string, lines: string[]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose file');
  const buffer = Buffer.from(lines.join('\r\n'), 'latin1');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
