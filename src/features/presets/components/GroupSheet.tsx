import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RowOf } from '../../../shared/api/types';
import { BoundTextField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useGroupForm } from '../viewmodels/useGroupForm';
import { PresetFormSheet } from './PresetFormSheet';

interface Props {
  group?: RowOf<'recipients'>;
  onClose: () => void;
}

export function GroupSheet({ group, onClose }: Props): ReactElement {
  const form = useGroupForm(group, onClose);
  return (
    <PresetFormSheet table="recipients" preset={group} form={form} onClose={onClose}>
      <BoundTextField
        form={form}
        name="name"
        nextName="addresses"
        icon="account-group-outline"
        label={t('presets.name')}
        placeholder={t('presets.recipients.namePlaceholder')}
      />
      <BoundTextField
        form={form}
        name="addresses"
        kind="email"
        autoComplete="off"
        multiline
        label={t('presets.addresses.label')}
        hint={t('presets.addresses.hint')}
        style={styles.addresses}
      />
    </PresetFormSheet>
  );
}

const styles = StyleSheet.create({
  addresses: { minHeight: 140 },
});
