import type { ReactElement } from 'react';

import { BoundField, FormSheet } from '../../forms';
import { t } from '../../i18n';
import { Button, Column, SegmentedControl, TextButton } from '..';
import { MeasurementFields } from './MeasurementFields';
import { PartFields } from './PartFields';
import { RESOURCE_KINDS } from './resourceKinds';
import { TimeFields } from './TimeFields';
import { ToolField } from './ToolField';
import { type ResourceEntryParams, useResourceEntryViewModel } from './useResourceEntryViewModel';

const KIND_OPTIONS = RESOURCE_KINDS.map(value => ({ value, label: t(`resources.tabs.${value}`) }));

interface Props extends ResourceEntryParams {
  submitLabel?: string;
  onRemove?: () => void;
}

export function ResourceEntrySheet({
  submitLabel = t('common.save'),
  onRemove,
  ...params
}: Props): ReactElement {
  const { form, kind, changeKind, measurement, isFaultOffered, submitEntry } =
    useResourceEntryViewModel(params);
  const { resource, onClose } = params;
  const isNew = resource.id === undefined;
  return (
    <FormSheet
      form={{ ...form, submit: () => submitEntry({ recordsFault: isFaultOffered }) }}
      title={isNew ? t('resources.form.title') : t(`resources.edit.${kind}`)}
      offlineBehaviour="queued"
      onClose={onClose}
      submitLabel={isFaultOffered ? t('resources.form.saveAndRecordFault') : submitLabel}
      submitIcon={isFaultOffered ? 'alert-outline' : 'check'}
      alternativeButton={
        isFaultOffered && (
          <Button
            variant="secondary"
            label={t('resources.form.saveOnly')}
            onPress={() => submitEntry({ recordsFault: false })}
          />
        )
      }
    >
      {isNew && <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={changeKind} />}
      {kind === 'time' && <TimeFields form={form} />}
      {kind === 'part' && <PartFields form={form} />}
      {kind === 'measurement' && (
        <MeasurementFields
          form={form}
          measurement={measurement}
          belongsToStep={!!resource.stepId}
        />
      )}
      {kind === 'tool' && (
        <BoundField
          form={form}
          name="toolObjectId"
          render={field => <ToolField {...field} label={t('resources.form.tool')} />}
        />
      )}
      {onRemove && (
        <Column align="center">
          <TextButton color="danger" label={t('resources.removal.action')} onPress={onRemove} />
        </Column>
      )}
    </FormSheet>
  );
}
