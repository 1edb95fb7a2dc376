const { env } = require('node:process');

/** A second checkout on the same machine sets PORT_OFFSET to 20 or more. */
const checkoutOffset = Number(env.PORT_OFFSET ?? 0);

/** @param {number} offset */
function buildPorts(offset) {
  return {
    api: 8000 + offset,
    metro: 8081 + offset,
    preview: 5173 + offset,
    smtp: 1025 + offset,
    mailbox: 8025 + offset,
  };
}

/**
 * Returns the variables through which the processes in dev/server receive their ports.
 * @param {ReturnType<typeof buildPorts>} ports
 */
function buildPortEnvironment({ api, smtp, mailbox }) {
  return { API_PORT: String(api), SMTP_PORT: String(smtp), MAILBOX_PORT: String(mailbox) };
}

module.exports = {
  developmentPorts: buildPorts(checkoutOffset),
  // The browser tests can run while `npm run dev` is running.
  testPorts: buildPorts(checkoutOffset + 10),
  buildPortEnvironment,
};
