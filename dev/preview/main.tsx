/** The browser entry point: renders the app with stand-ins for the native adapters. */
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/app/App';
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

createRoot(document.getElementById('root') as HTMLElement).render(
  <App adapters={createBrowserAdapters()} defaultServerUrl={`${location.origin}/api`} />,
);
