import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { ToastProvider } from '../../../src/shared/components/feedback/Toast';

it('raises the toast overlay above the keyboard', async () => {
  render(<ToastProvider />);
  fireEvent(screen.root, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: 800 } },
  });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }),
  );

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
