import type { ReactElement, ReactNode } from 'react';

import { Banner, TextButton } from '../../../shared/components';
import type { Preset, PresetTable } from '../../../shared/domain/presets';
import { FormSheet, type Submission } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { usePresetDeletion } from '../viewmodels/usePresetDeletion';

interface Props {
  table: PresetTable;
  /** The stored preset, which the sheet offers to delete. */
  preset: Preset | undefined;
  form: Submission;
  onClose: () => void;
  children: ReactNode;
}

export function PresetFormSheet({ table, preset, form, onClose, children }: Props): ReactElement {
  const { confirmDeletion, refusalMessage } = usePresetDeletion(table, onClose);
  return (
    <FormSheet
      form={form}
      title={preset ? t(`presets.${table}.edit`) : t(`presets.${table}.add`)}
      submitLabel={t(`presets.${table}.submit`)}
      onClose={onClose}
      accessory={
        preset && (
          <TextButton
            color="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion.run(preset)}
          />
        )
      }
    >
      {refusalMessage !== null && <Banner tone="danger" message={refusalMessage} />}
      {children}
    </FormSheet>
  );
}
