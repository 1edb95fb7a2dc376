import { writeFile } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Share from 'react-native-share';

import { createConnectivity } from '../../../src/shared/platform/native/connectivity';
import { DatePicker } from '../../../src/shared/platform/native/DatePicker';
import { files } from '../../../src/shared/platform/native/files';
import { sharing } from '../../../src/shared/platform/native/sharing';
import { uncaughtErrors } from '../../../src/shared/platform/native/uncaughtErrors';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

const DOWNLOAD = {
  name: 'Prüfung 7.pdf',
  mediaType: 'application/pdf',
  bytes: Uint8Array.of(0, 255).buffer,
};

it('writes a download as Base64 to its plain path', async () => {
  await files.saveDownload(DOWNLOAD);

  expect(writeFile).toHaveBeenCalledWith('/caches/downloads/Prüfung 7.pdf', 'AP8=', 'base64');
});

it('shares a download by its encoded URI and does not fail on cancellation', async () => {
  await sharing.shareFile(await files.saveDownload(DOWNLOAD), 'Print');

  expect(Share.open.mock.lastCall).toMatchObject([
    { url: 'file:///caches/downloads/Pr%C3%BCfung%207.pdf', failOnCancel: false },
  ]);
});

it('never probes the internet', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reads the network state %j as connected: %p', (state, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reports a fatal error before the platform ends the process', async () => {
  const calls = [];
  global.ErrorUtils = {
    getGlobalHandler: () => () => calls.push('platform'),
    setGlobalHandler: jest.fn(),
  };
  uncaughtErrors.subscribe(() => Promise.resolve().then(() => calls.push('report')));

  ErrorUtils.setGlobalHandler.mock.lastCall[0](new Error(), true);
  await jest.advanceTimersByTimeAsync(0);

  expect(calls).toEqual(['report', 'platform']);
});

it('reports a cancelled date picker', () => {
  const onCancel = jest.fn();
  render(<DatePicker mode="date" value={new Date()} onConfirm={jest.fn()} onCancel={onCancel} />);

  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('keeps the initial date of an open date picker after a re-render', () => {
  const props = { mode: 'date', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker {...props} value={new Date(1000)} />);

  screen.rerender(<DatePicker {...props} value={new Date(2000)} />);

  expect(screen.UNSAFE_getByType(DateTimePickerModal).props.date).toEqual(new Date(1000));
});
