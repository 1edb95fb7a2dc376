import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDecimal } from '../../domain/decimals';
import { computeGaugeLayout, type Reading } from '../../domain/resources';
import { t } from '../../i18n';
import { createStyles, radius, shadows } from '../../theme';
import { Banner, Column, Typography } from '..';
import { describeLimitViolation } from './formatResources';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 8;

/** Shows a reading against its limits, as a drawing and in words. Without a limit it is empty. */
export function LimitGauge({ reading }: { reading: Reading }): ReactElement | null {
  const styles = useStyles();
  const { measuredValue, lowerLimit, upperLimit } = reading;
  const limits = [...new Set([lowerLimit, upperLimit])].filter(limit => limit !== null);
  if (limits.length === 0) {
    return null;
  }
  const { bandStart, bandEnd, marker } = computeGaugeLayout(measuredValue, reading);
  const violation = describeLimitViolation(reading);
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.gauge}>
        <View style={styles.track}>
          <View style={[styles.band, { left: `${bandStart}%`, right: `${100 - bandEnd}%` }]} />
          {marker !== null && (
            <View
              style={[styles.marker, !!violation && styles.dangerMarker, { left: `${marker}%` }]}
            />
          )}
        </View>
        <View style={styles.limitLabels}>
          {limits.map(limit => (
            <Column fill key={limit}>
              <Typography variant="caption" color="textSecondary" isCentered>
                {formatDecimal(limit)}
              </Typography>
            </Column>
          ))}
        </View>
      </View>
      {!!violation && (
        <Banner
          tone="danger"
          icon="gauge"
          title={t('records.flags.outOfLimit')}
          message={violation}
        />
      )}
      {!violation && measuredValue !== null && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('resources.limits.withinLimits')}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  gauge: { marginHorizontal: MARKER_SIZE / 2 },
  track: {
    height: TRACK_HEIGHT,
    marginVertical: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  band: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: 2,
    backgroundColor: tones.success.fill,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.round,
    backgroundColor: tones.success.fill,
    boxShadow: shadows.card,
  },
  dangerMarker: { backgroundColor: tones.danger.fill },
  limitLabels: { flexDirection: 'row' },
}));
