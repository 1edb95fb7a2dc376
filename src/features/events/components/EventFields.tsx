import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Card,
  ChipField,
  Column,
  DatePickerField,
  RowCard,
  SwitchRow,
} from '../../../shared/components';
import { EVENT_TYPE_APPEARANCES } from '../../../shared/components/records/appearance';
import { CodePickerRow } from '../../../shared/components/records/CodePicker';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import { CODE_LISTS } from '../../../shared/components/records/options';
import { BoundField, BoundTextField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { formatOrderNumber, joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { spacing } from '../../../shared/theme';
import { EVENT_TYPES, type EventForm, MAX_ORDER_TITLE_LENGTH } from '../domain/eventForm';

interface Props {
  form: EventForm;
}

function FactsCard({ form }: Props): ReactElement {
  const workOrderId = useWatch({ control: form.control, name: 'workOrderId' });
  const order = useAppSelector(state => selectOrders(state).get(workOrderId ?? ''));
  const orderHint =
    order &&
    t('events.form.duringOrder', { order: joinDetails(order.title, formatOrderNumber(order)) });
  return (
    <Card title={t('events.whatHappened')} icon="alert-circle-outline">
      <BoundField
        form={form}
        name="objectId"
        render={field => <ObjectField {...field} label={t('records.object')} hint={orderHint} />}
      />
      <BoundField
        form={form}
        name="type"
        render={field => (
          <ChipField
            {...field}
            label={t('events.form.type')}
            options={EVENT_TYPES.map(value => ({
              value,
              label: t(`records.eventTypes.${value}`),
              icon: value === field.value ? EVENT_TYPE_APPEARANCES[value].icon : undefined,
            }))}
          />
        )}
      />
      <BoundTextField
        form={form}
        name="description"
        multiline
        label={t('events.form.description')}
      />
      <BoundField
        form={form}
        name="occurredAt"
        render={field => (
          <DatePickerField {...field} mode="datetime" label={t('events.form.occurredAt')} />
        )}
      />
    </Card>
  );
}

function FollowUpCard({ form }: Props): ReactElement {
  const hasFollowUp = useWatch({ control: form.control, name: 'hasFollowUp' });
  return (
    <RowCard>
      <BoundField
        form={form}
        name="hasFollowUp"
        render={field => <SwitchRow {...field} title={t('events.form.hasFollowUp')} />}
      />
      {hasFollowUp && (
        <Column gap="md" style={styles.followUpFields}>
          <BoundTextField
            form={form}
            name="followUp.title"
            maxLength={MAX_ORDER_TITLE_LENGTH}
            label={t('events.form.followUpTitle')}
            hint={t('events.form.followUpTitleHint')}
          />
          <BoundField
            form={form}
            name="followUp.dueDate"
            render={field => (
              <DatePickerField {...field} label={t('events.form.followUpDueDate')} />
            )}
          />
        </Column>
      )}
    </RowCard>
  );
}

/** The fields of the event itself and of its follow-up order. */
export function EventFields({ form }: Props): ReactElement {
  return (
    <>
      <FactsCard form={form} />
      <RowCard title={t('events.codes')} icon="tag-outline">
        {CODE_LISTS.map(list => (
          <BoundField
            key={list}
            form={form}
            name={`${list}CodeId`}
            render={field => <CodePickerRow {...field} list={list} />}
          />
        ))}
      </RowCard>
      <FollowUpCard form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  followUpFields: { padding: spacing.md },
});
