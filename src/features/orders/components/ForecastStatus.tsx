import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useForegroundColor } from '../../../shared/theme';
import type { Forecast } from '../viewmodels/useForecast';
import { CountBadge } from './CalendarDay';

function renderNotice({ request, isTruncated }: Forecast): ReactElement | null {
  if (request.status === 'offline') {
    return <Banner icon="cloud-off-outline" message={t('orders.calendar.forecastOffline')} />;
  }
  if (request.status === 'error') {
    return (
      <Banner
        tone="danger"
        title={t('orders.calendar.forecastFailed')}
        message={request.message}
        action={{ label: t('common.retry'), onPress: request.reload }}
      />
    );
  }
  return isTruncated ? <Banner message={t('orders.calendar.forecastLimit')} /> : null;
}

/** The calendar's legend, or the reason why the calendar lacks the forecast. */
export function ForecastStatus({ forecast }: { forecast: Forecast }): ReactElement | null {
  const indicatorColor = useForegroundColor('primary');
  const notice = renderNotice(forecast);
  if (notice) {
    return <View style={styles.notice}>{notice}</View>;
  }
  if (forecast.request.status === 'idle') {
    return null;
  }
  return (
    <Row wrap gap="md">
      <Row gap="xs">
        <CountBadge appearance="neutral" />
        <Typography variant="caption" color="textSecondary">
          {t('orders.calendar.orders')}
        </Typography>
      </Row>
      <Row gap="xs">
        {forecast.request.status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.loading')} color={indicatorColor} />
        ) : (
          <CountBadge appearance="forecast" />
        )}
        <Typography variant="caption" color="textSecondary">
          {t('orders.calendar.forecast')}
        </Typography>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%' },
});
