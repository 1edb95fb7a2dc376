import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, ListRow, Pill, Row, Typography } from '../../../shared/components';
import { getPresetDetails, type Preset } from '../../../shared/domain/presets';
import { t } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';

interface Props {
  preset: Preset;
  icon: IconName;
  planCount: number;
  onPress: () => void;
}

export function PresetRow({ preset, icon, planCount, onPress }: Props): ReactElement {
  const details = getPresetDetails(preset);
  return (
    <ListRow icon={icon} title={preset.name} hasChevron onPress={onPress} style={styles.row}>
      {details !== '' && (
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {details}
        </Typography>
      )}
      <Row wrap gap="xs" style={styles.counts}>
        {'emails' in preset && (
          <Pill label={t('presets.addressCount', { count: preset.emails.length })} />
        )}
        {planCount > 0 && (
          <Pill tone="neutral" label={t('presets.planCount', { count: planCount })} />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  counts: { marginTop: spacing.xs },
});
