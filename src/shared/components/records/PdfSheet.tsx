import type { ReactElement } from 'react';

import { type Submission, SubmitControls } from '../../forms';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/session';
import { Banner, Button, Sheet, type SheetProps } from '..';

interface Props extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: Submission;
  submitLabel: string;
  /** Disables the submit button and tells the user why. */
  disabledReason?: string;
}

/** The options of a PDF that the server renders. Closing discards them without a question. */
export function PdfSheet({
  form,
  submitLabel,
  disabledReason,
  ...sheetProps
}: Props): ReactElement {
  const warning = useAppSelector(selectIsOnline) ? disabledReason : t('common.needsConnection');
  const footer = warning ? (
    <>
      <Banner tone="warning" message={warning} />
      <Button isDisabled label={submitLabel} onPress={form.submit} />
    </>
  ) : (
    <SubmitControls form={form} submitLabel={submitLabel} submitIcon="share-variant-outline" />
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
