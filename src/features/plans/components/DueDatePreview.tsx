import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Column,
  Icon,
  Row,
  SkeletonBlock,
  TextButton,
  Typography,
} from '../../../shared/components';
import type { ServerQuery } from '../../../shared/hooks/useServerQuery';
import { t } from '../../../shared/i18n';
import { formatDay } from '../../../shared/i18n/formatDates';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import { createStyles, radius, spacing, typography } from '../../../shared/theme';
import { leadDaysRule, type PlanForm } from '../domain/planForm';
import { useDueDatePreview } from '../viewmodels/useDueDatePreview';

function DueDates({ preview }: { preview: ServerQuery<string[]> }): ReactElement {
  const today = useAppSelector(selectToday);
  switch (preview.status) {
    case 'loading':
      return <SkeletonBlock width="100%" height={typography.bodyStrong.lineHeight} />;
    case 'error':
      return (
        <Row justify="space-between">
          <Typography variant="caption" color="danger">
            {preview.message}
          </Typography>
          <TextButton label={t('common.retry')} onPress={preview.reload} />
        </Row>
      );
    case 'success':
      return (
        <>
          <Row wrap gap="xs">
            {preview.data.map((dueDate, index) => (
              <Fragment key={dueDate}>
                {index > 0 && <Icon name="arrow-right-thin" size={20} color="primary" />}
                <Typography variant="bodyStrong" color="primary">
                  {formatDay(dueDate, today)}
                </Typography>
              </Fragment>
            ))}
          </Row>
          {preview.data.some(dueDate => dueDate < today) && (
            <Typography variant="caption" color="warning">
              {t('plans.preview.overdue')}
            </Typography>
          )}
        </>
      );
    default:
      return <Typography color="textSecondary">{t(`plans.preview.${preview.status}`)}</Typography>;
  }
}

interface Props {
  form: PlanForm;
  planId: string | undefined;
}

export function DueDatePreview({ form, planId }: Props): ReactElement {
  const styles = useStyles();
  const preview = useDueDatePreview(form, planId);
  const [leadDaysText, isActive] = useWatch({
    control: form.control,
    name: ['leadDays', 'active'],
  });
  const leadDays = leadDaysRule.safeParse(leadDaysText);
  return (
    <Column gap="xs" aria-live="polite" style={styles.box}>
      <Typography variant="label" color="primary">
        {t(isActive ? 'plans.preview.title' : 'plans.preview.inactiveTitle')}
      </Typography>
      <DueDates preview={preview} />
      {leadDays.success && (
        <Typography variant="caption" color="textSecondary">
          {t('plans.leadTime', { count: leadDays.data })}
        </Typography>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { padding: spacing.md, borderRadius: radius.input, backgroundColor: colors.primaryTint },
}));
