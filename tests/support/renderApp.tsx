import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import type { FakeHandlers } from '../../dev/fakeApi/createHttpAdapter';
import { App } from '../../src/app/App';
import type { ChangedRecords, User } from '../../src/shared/api/types';
import { createTestAdapters } from './adapters';
import { buildCredentials, createDefaultHandlers, SERVER_URL } from './fakeServer';

interface AppOptions {
  /** Changes to the signed-in user, who is the technician `USER_ID`. Null starts signed out. */
  user?: Partial<User> | null;
  records?: Partial<ChangedRecords>;
  handlers?: FakeHandlers;
  adapters?: object;
}

/** Lets storage writes, requests and the renders that they cause finish. */
export async function flushUpdates(elapsedMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Renders the whole app after its first sync. Assign to the returned `handlers` to change the server. */
export async function renderApp(options: AppOptions = {}) {
  const credentials = buildCredentials(options.user ?? {});
  const users = [credentials.user, ...(options.records?.users ?? [])];
  const handlers = { ...createDefaultHandlers({ ...options.records, users }), ...options.handlers };
  const adapters = { ...createTestAdapters(handlers), ...options.adapters };
  if (options.user !== null) {
    await adapters.tokenStorage.saveSecret(JSON.stringify(credentials));
  }

  async function startApp() {
    render(<App adapters={adapters} defaultServerUrl={SERVER_URL} />);
    // The settings, the session and the first sync each start in an effect of the step before.
    await flushUpdates();
    await flushUpdates();
    await flushUpdates();
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  async function readQueuedOperations() {
    const keys = (await adapters.storage.getAllKeys()).filter(key => key.includes('/queue/'));
    return Object.values(await adapters.storage.getMany(keys)).map(
      text => JSON.parse(text).operation,
    );
  }

  await startApp();
  return { adapters, handlers, restartApp, readQueuedOperations };
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressSheetButton(sheetTitle: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(sheetTitle)).getByRole('button', { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
