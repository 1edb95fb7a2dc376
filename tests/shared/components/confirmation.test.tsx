import { act, renderHook } from '@testing-library/react-native';

import { SheetProvider, useConfirmation } from '../../../src/shared/components';
import { PlatformContext } from '../../../src/shared/platform/PlatformContext';
import { createTestAdapters } from '../../support/adapters';

const QUESTION = { title: 'Printed?', message: 'Order 7', confirmLabel: 'Yes' };

function Providers({ children }) {
  return (
    <PlatformContext value={createTestAdapters({})}>
      <SheetProvider>{children}</SheetProvider>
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
