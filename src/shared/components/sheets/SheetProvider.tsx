import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { t } from '../../i18n';
import { Typography } from '../base/Typography';
import { Button } from '../controls/Button';
import { useToastDismissal } from '../feedback/Toast';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type AskConfirmation = (question: Question) => Promise<boolean>;
type PendingQuestion = Question & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<AskConfirmation | null>(null);

/** Returns a function that asks a yes-or-no question in a sheet and resolves to the answer. */
export function useConfirmation(): AskConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

/** Hosts all sheets. Their content renders here, so it sees only the contexts above this one. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);
  const dismissToast = useToastDismissal();
  const askConfirmation = useCallback<AskConfirmation>(
    nextQuestion => {
      // A toast would cover the label of the confirm button.
      dismissToast();
      return new Promise(resolve => setQuestion({ ...nextQuestion, resolve }));
    },
    [dismissToast],
  );

  // A question that another one replaces counts as declined, so that its caller does not hang.
  useEffect(() => () => question?.resolve(false), [question]);

  function answerQuestion(isConfirmed: boolean): void {
    setQuestion(null);
    question?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      <BottomSheetModalProvider>
        {children}
        {question && (
          <Sheet title={question.title} onClose={() => answerQuestion(false)}>
            <Typography color="textSecondary">{question.message}</Typography>
            <Button
              variant={question.isDestructive ? 'destructive' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
            />
            <Button
              variant="secondary"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answerQuestion(false)}
            />
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmationContext>
  );
}
