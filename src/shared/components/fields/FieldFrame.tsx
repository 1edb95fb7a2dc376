import type { ReactElement, ReactNode } from 'react';

import { createStyles, radius, spacing } from '../../theme';
import { Typography } from '../base/Typography';
import { Column } from '../layout/Flex';

/** The props through which every field reads and reports its value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes an equal share of a `Row`. */
  fill?: boolean;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? (
    <Typography role="alert" variant="caption" color="danger">
      {message}
    </Typography>
  ) : null;
}

/** Puts a label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  fill,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" fill={fill}>
      <Typography variant="label" color="textSecondary">
        {label}
      </Typography>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

export const useFieldStyles = createStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: tones.danger.text },
}));
