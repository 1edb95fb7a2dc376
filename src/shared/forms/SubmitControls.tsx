import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, type ButtonProps, Row } from '../components';
import type { Submission } from './useSubmitForm';

export interface SubmitControlsProps {
  form: Submission;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  submitIcon?: ButtonProps['icon'];
  /** A button to the left of the submit button. */
  secondaryButton?: ReactNode;
  /** A button below the submit button. */
  alternativeButton?: ReactNode;
}

/** The submit button, with the reason above it when submitting failed. */
export function SubmitControls({
  form,
  submitLabel,
  submitVariant,
  submitIcon = submitVariant ? undefined : 'check',
  secondaryButton,
  alternativeButton,
}: SubmitControlsProps): ReactElement {
  return (
    <>
      {!!form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Row>
        {secondaryButton}
        <Button
          fill
          icon={submitIcon}
          variant={submitVariant}
          label={submitLabel}
          isPending={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
      {alternativeButton}
    </>
  );
}
