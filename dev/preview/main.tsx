/** The browser entry point: renders the app with stand-ins for the native adapters. */
import './preview.css';

import type { ComponentProps } from 'react';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/app/App';
import { createFakeApiAdapters, FAKE_SERVER_URL } from '../fakeApi';
import { createBrowserAdapters } from '../standIns/browser';

// The bottom sheet's input calls this function, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser scrolls a clipped view to reveal a focused input, which displaces a sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

/** `?api=fake` replaces the server with the fake API, and `&smtp=fail` makes its e-mails fail. */
function buildAppProps(query: URLSearchParams): ComponentProps<typeof App> {
  const adapters = createBrowserAdapters();
  if (query.get('api') !== 'fake') {
    return { adapters, defaultServerUrl: `${location.origin}/api` };
  }
  const fakeApiAdapters = createFakeApiAdapters({ isSmtpFailing: query.get('smtp') === 'fail' });
  return { adapters: { ...adapters, ...fakeApiAdapters }, defaultServerUrl: FAKE_SERVER_URL };
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <App {...buildAppProps(new URLSearchParams(location.search))} />,
);
