import type { ReactElement } from 'react';

import { Pill, RowCard, SwitchRow, TextButton } from '../../../shared/components';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { type CodeFormParams, useCodeFormViewModel } from '../viewmodels/useCodeFormViewModel';

export function CodeFormSheet(params: CodeFormParams): ReactElement {
  const { list, code, onClose } = params;
  const { form, confirmDeletion } = useCodeFormViewModel(params);
  return (
    <FormSheet
      form={form}
      title={t(code ? 'codes.form.editTitle' : 'codes.add')}
      submitLabel={t('codes.form.submit')}
      onClose={onClose}
      accessory={
        code ? (
          <TextButton
            color="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion.run(code)}
          />
        ) : (
          <Pill label={t(`records.codeLists.${list}`)} />
        )
      }
    >
      <BoundTextField
        form={form}
        name="code"
        nextName="text"
        kind="code"
        label={t('codes.form.code')}
      />
      <BoundTextField form={form} name="text" label={t('codes.form.text')} submitsOnReturn />
      {code && (
        <RowCard>
          <BoundField
            form={form}
            name="active"
            render={field => (
              <SwitchRow
                {...field}
                title={t('codes.form.active')}
                subtitle={t('codes.form.activeHint')}
              />
            )}
          />
        </RowCard>
      )}
    </FormSheet>
  );
}
