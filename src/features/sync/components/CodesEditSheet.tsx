import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Schemas } from '../../../shared/api/types';
import { RowCard } from '../../../shared/components';
import { CodePickerRow } from '../../../shared/components/records/CodePicker';
import { CODE_LISTS } from '../../../shared/components/records/options';
import { BoundField, FormSheet, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { keepExistingId } from '../../../shared/store/tables';

type CodeChanges = Schemas['OrderCodesRequest'];

const codesSchema = z.record(
  z.enum(CODE_LISTS.map(list => `${list}CodeId` as const)),
  z.string().nullable(),
);

interface Props {
  orderId: string;
  changes: CodeChanges;
  onSave: (changes: CodeChanges) => Promise<void>;
  onClose: () => void;
}

/** Shows the order's codes with `changes` applied. */
export function CodesEditSheet({ orderId, changes, onSave, onClose }: Props): ReactElement {
  const codes = useAppSelector(state => state.replica.tables.codes);
  const codeIds = { ...useAppSelector(state => selectOrders(state).get(orderId)), ...changes };
  const form = useSubmitForm({
    schema: codesSchema,
    defaultValues: {
      faultCodeId: keepExistingId(codes, codeIds.faultCodeId),
      causeCodeId: keepExistingId(codes, codeIds.causeCodeId),
      feedbackCodeId: keepExistingId(codes, codeIds.feedbackCodeId),
    },
    save: onSave,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('events.codes')}
      offlineBehaviour="queued"
      submitLabel={t('sync.rejection.resend')}
      onClose={onClose}
    >
      <RowCard>
        {CODE_LISTS.map(list => (
          <BoundField
            key={list}
            form={form}
            name={`${list}CodeId`}
            render={field => <CodePickerRow {...field} list={list} />}
          />
        ))}
      </RowCard>
    </FormSheet>
  );
}
