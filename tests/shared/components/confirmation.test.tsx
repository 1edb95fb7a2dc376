import { act, renderHook, screen } from '@testing-library/react-native';

import {
  SheetProvider,
  ToastProvider,
  useConfirmation,
  useToast,
} from '../../../src/shared/components';
import { PlatformContext } from '../../../src/shared/platform/PlatformContext';
import { createTestAdapters } from '../../support/adapters';

const QUESTION = { title: 'Printed?', message: 'Order 7', confirmLabel: 'Yes' };

function Providers({ children }) {
  return (
    <PlatformContext value={createTestAdapters({})}>
      <ToastProvider>
        <SheetProvider>{children}</SheetProvider>
      </ToastProvider>
    </PlatformContext>
  );
}

it('declines a question that another one replaces', async () => {
  const { result } = renderHook(useConfirmation, { wrapper: Providers });
  const handleAnswer = jest.fn();
  await act(async () => void result.current(QUESTION).then(handleAnswer));

  await act(async () => void result.current(QUESTION));

  expect(handleAnswer).toHaveBeenCalledWith(false);
});

describe('a question that opens over a toast', () => {
  async function askQuestionAfterToast(message, kind) {
    const { result } = renderHook(
      () => ({ showToast: useToast(), askConfirmation: useConfirmation() }),
      { wrapper: Providers },
    );
    await act(async () => result.current.showToast(message, kind));
    await act(async () => void result.current.askConfirmation(QUESTION));
  }

  it('hides a success toast', async () => {
    await askQuestionAfterToast('Plan saved', 'success');

    expect(screen.queryByText('Plan saved')).not.toBeOnTheScreen();
  });

  it('keeps an error toast', async () => {
    await askQuestionAfterToast('Not saved', 'error');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});
