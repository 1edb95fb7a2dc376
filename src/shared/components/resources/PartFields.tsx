import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { listRecentParts, type RecentPart } from '../../domain/resources';
import { filterBySearch } from '../../domain/text';
import { BoundTextField } from '../../forms';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatRecords';
import { useAppSelector } from '../../store/hooks';
import {
  selectChangedResourceLists,
  selectConfirmedResources,
} from '../../store/selectors/resources';
import { Chip, FieldFrame, Row } from '..';
import type { ResourceForm } from './resourceForm';

const MAX_SUGGESTION_COUNT = 3;

const selectRecentParts = createSelector(
  [selectConfirmedResources, selectChangedResourceLists],
  (confirmedResources, changedLists) =>
    listRecentParts([
      ...[...confirmedResources.values()].filter(({ parentId }) => !changedLists.has(parentId)),
      ...[...changedLists.values()].flat(),
    ]),
);

function PartSuggestions({ form }: { form: ResourceForm }): ReactElement | null {
  const [partName, partNo] = useWatch({ control: form.control, name: ['partName', 'partNo'] });
  const recentParts = useAppSelector(selectRecentParts);
  const matches = filterBySearch(recentParts, `${partName} ${partNo}`, part => part.searchText);
  const isChosen = matches.some(part => part.partName === partName && part.partNo === partNo);
  if (matches.length === 0 || isChosen) {
    return null;
  }

  function choosePart(part: RecentPart): void {
    for (const name of ['partName', 'partNo', 'unit'] as const) {
      form.setValue(name, part[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FieldFrame label={t('resources.form.recentParts')}>
      <Row wrap>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map(part => (
          <Chip
            key={part.searchText}
            icon="history"
            label={joinDetails(part.partName, part.partNo)}
            onPress={() => choosePart(part)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function PartFields({ form }: { form: ResourceForm }): ReactElement {
  return (
    <>
      <BoundTextField
        form={form}
        name="partName"
        nextName="partNo"
        label={t('resources.form.partName')}
      />
      <PartSuggestions form={form} />
      <BoundTextField
        form={form}
        name="partNo"
        nextName="quantity"
        kind="code"
        label={t('resources.form.partNo')}
        placeholder={t('resources.form.optional')}
      />
      <Row gap="md" align="flex-start">
        <BoundTextField
          fill
          form={form}
          name="quantity"
          nextName="unit"
          kind="decimal"
          label={t('resources.form.quantity')}
        />
        <BoundTextField
          fill
          form={form}
          name="unit"
          kind="unit"
          label={t('resources.form.unit')}
          placeholder={t('resources.form.optional')}
          submitsOnReturn
        />
      </Row>
    </>
  );
}
