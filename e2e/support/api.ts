/** Arranges and inspects server data over the public API. */
import { API_URL } from './environment';

export interface Login {
  email: string;
  password: string;
}

export async function sendRequest(
  method: string,
  path: string,
  body?: object,
  accessToken?: string,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

export async function connectApi(login: Login) {
  const { access, user } = await sendRequest('POST', '/auth/login', login);
  return {
    user,
    get: (path: string) => sendRequest('GET', path, undefined, access),
    list: async (path: string) => (await sendRequest('GET', path, undefined, access)).results,
    post: (path: string, body = {}) => sendRequest('POST', path, body, access),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body, access),
    delete: (path: string) => sendRequest('DELETE', path, undefined, access),
  };
}

/** Creates an organisation with a login for each role. `api` acts as its administrator. */
export async function createOrganisation({ demo }: { demo: boolean }) {
  const { emails, password } = await sendRequest('POST', '/dev/organisations', { demo });
  const getLogin = (name: string): Login => ({ email: emails[name], password });
  return {
    admin: getLogin('admin'),
    planner: getLogin('planner'),
    technician: getLogin('technician'),
    secondTechnician: getLogin('secondTechnician'),
    api: await connectApi(getLogin('admin')),
  };
}

export type TestOrganisation = Awaited<ReturnType<typeof createOrganisation>>;

export function createAdminWithoutOrganisation(): Promise<Login> {
  return sendRequest('POST', '/dev/admins');
}

export async function getServerTime() {
  const response = await fetch(`${API_URL}/health`);
  return new Date(response.headers.get('Date'));
}
