import { UnexpectedResponseError } from '../../../src/shared/api/ApiError';
import { createTransport } from '../../../src/shared/api/transport';

function sendRequest({ status, contentType, data }, request = {}) {
  const adapter = async config => ({
    config,
    status,
    statusText: '',
    data,
    headers: { 'content-type': contentType },
  });
  return createTransport({ serverUrl: 'https://example.com', adapter })({
    method: 'get',
    url: '/health',
    ...request,
  });
}

it.each([200, 403, 502])(
  'does not take an HTML page with status %i for an API response',
  async status => {
    await expect(
      sendRequest({ status, contentType: 'text/html', data: '<h1>Wi-Fi login</h1>' }),
    ).rejects.toThrow(UnexpectedResponseError);
  },
);

it('reads the error message of a refused download', async () => {
  const data = new TextEncoder().encode(
    '{"code":"too_many_rows","message":"Über 2,000 rows.","fields":{}}',
  );

  await expect(
    sendRequest(
      { status: 422, contentType: 'application/json', data },
      { responseType: 'arraybuffer' },
    ),
  ).rejects.toThrow('Über 2,000 rows.');
});
