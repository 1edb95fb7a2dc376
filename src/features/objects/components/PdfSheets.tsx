import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  ChipField,
  DatePickerField,
  type FieldBinding,
  Row,
  RowCard,
  SwitchRow,
  Typography,
} from '../../../shared/components';
import { LabelSheet } from '../../../shared/components/records/LabelSheet';
import { PdfSheet } from '../../../shared/components/records/PdfSheet';
import { BoundField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectSubtree } from '../viewmodels/objectSelectors';
import { LOGBOOK_PERIODS, type ObjectSheetProps, useLogbookForm } from '../viewmodels/sheetForms';

const PERIOD_OPTIONS = LOGBOOK_PERIODS.map(value => ({
  value,
  label: t(`logbook.periods.${value}`),
}));

function SubtreeSwitch({
  descendantCount,
  value,
  onChange,
}: FieldBinding<boolean> & { descendantCount: number }): ReactElement | null {
  return descendantCount === 0 ? null : (
    <RowCard>
      <SwitchRow
        title={t('objects.includeSubtree')}
        subtitle={t('objects.descendantCount', { count: descendantCount })}
        value={value}
        onChange={onChange}
      />
    </RowCard>
  );
}

/** Labels for `object`, and optionally for its descendants that are not retired. */
export function ObjectLabelSheet({ object, onClose }: ObjectSheetProps): ReactElement {
  const [includesSubtree, setIncludesSubtree] = useState(false);
  const subtreeIds = useAppSelector(state => selectSubtree(state, object))
    .filter(({ id, status }) => id === object.id || status !== 'retired')
    .map(({ id }) => id);
  return (
    <LabelSheet objectIds={includesSubtree ? subtreeIds : [object.id]} onClose={onClose}>
      <SubtreeSwitch
        descendantCount={subtreeIds.length - 1}
        value={includesSubtree}
        onChange={setIncludesSubtree}
      />
    </LabelSheet>
  );
}

export function LogbookSheet({ object, onClose }: ObjectSheetProps): ReactElement {
  const form = useLogbookForm({ object, onClose });
  const period = useWatch({ control: form.control, name: 'period' });
  const descendantCount = useAppSelector(state => selectSubtree(state, object).length - 1);
  return (
    <PdfSheet
      form={form}
      title={t('logbook.title')}
      submitLabel={t('logbook.submit')}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t('logbook.explanation')}</Typography>
      <BoundField
        form={form}
        name="period"
        render={field => (
          <ChipField {...field} options={PERIOD_OPTIONS} label={t('logbook.period')} />
        )}
      />
      {period === 'range' && (
        <Row align="flex-start">
          <BoundField
            form={form}
            name="from"
            render={field => <DatePickerField {...field} fill label={t('logbook.from')} />}
          />
          <BoundField
            form={form}
            name="to"
            render={field => <DatePickerField {...field} fill label={t('logbook.to')} />}
          />
        </Row>
      )}
      <BoundField
        form={form}
        name="subtree"
        render={field => <SubtreeSwitch {...field} descendantCount={descendantCount} />}
      />
    </PdfSheet>
  );
}
