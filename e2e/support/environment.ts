import { testPorts } from '../../dev/ports';

/** The server's and the phones' clocks tick from Friday 29 January 2027, 09:00 in Berlin. */
export const CLOCK_START = '2027-01-29T08:00:00Z';

export const API_URL = `http://127.0.0.1:${testPorts.api}`;
export const MAILBOX_URL = `http://127.0.0.1:${testPorts.mailbox}`;
export const PREVIEW_URL = `http://localhost:${testPorts.preview}`;
