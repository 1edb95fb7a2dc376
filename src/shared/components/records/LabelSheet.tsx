import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import { BoundField, type FormOf, useSubmitForm } from '../../forms';
import { useFileSharing } from '../../hooks/useFileSharing';
import { t } from '../../i18n';
import { useSession } from '../../session/SessionContext';
import { ChipField, Typography } from '..';
import { PdfSheet } from './PdfSheet';

const MAX_LABEL_COUNT = 500;
const PAPERS = ['a4', 'letter'] as const;
const PAPER_OPTIONS = PAPERS.map(value => ({ value, label: t(`labels.papers.${value}`) }));

const labelSchema = z.object({ sheet: z.enum(PAPERS) });

function getDisabledReason(labelCount: number): string | undefined {
  if (labelCount > MAX_LABEL_COUNT) {
    return t('labels.tooMany', { maxCount: MAX_LABEL_COUNT });
  }
  return labelCount === 0 ? t('labels.noObjects') : undefined;
}

interface Props {
  objectIds: readonly string[];
  onClose: () => void;
  /** Controls that change `objectIds`. */
  children?: ReactNode;
}

/** Shares a PDF with one QR label for each of `objectIds`, in that order. */
export function LabelSheet({ objectIds, onClose, children }: Props): ReactElement {
  const { api } = useSession();
  const shareFile = useFileSharing();
  const form: FormOf<typeof labelSchema> = useSubmitForm({
    schema: labelSchema,
    defaultValues: { sheet: 'a4' },
    save: async ({ sheet }) => {
      const body = { objectIds: [...objectIds], sheet };
      const pdf = await api.download('post', '/objects/labels', { body });
      await shareFile(pdf, { name: t('labels.title'), extension: 'pdf' });
    },
    onSaved: onClose,
  });
  return (
    <PdfSheet
      form={form}
      title={t('labels.title')}
      submitLabel={t('labels.submit')}
      disabledReason={getDisabledReason(objectIds.length)}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {t('labels.summary', { count: objectIds.length })}
      </Typography>
      {children}
      <BoundField
        form={form}
        name="sheet"
        render={field => (
          <ChipField
            {...field}
            options={PAPER_OPTIONS}
            label={t('labels.paper')}
            hint={t(`labels.paperHints.${field.value}`)}
          />
        )}
      />
    </PdfSheet>
  );
}
