import type { ReactElement } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import { ActionSheet, Typography } from '../../../shared/components';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectPlansOfObject } from '../viewmodels/objectSelectors';
import {
  type ObjectSheetProps,
  useDuplicationForm,
  useRetirementForm,
} from '../viewmodels/sheetForms';
import type { ObjectMenuViewModel } from '../viewmodels/useObjectMenuViewModel';
import { LogbookSheet, ObjectLabelSheet } from './PdfSheets';
import { RetirementFields } from './RetirementFields';

function DuplicationSheet({ object, onClose }: ObjectSheetProps): ReactElement {
  const form = useDuplicationForm({ object, onClose });
  const planCount = useAppSelector(state => selectPlansOfObject(state, object.id).length);
  return (
    <FormSheet
      form={form}
      title={t('objects.duplication.title')}
      submitLabel={t('objects.duplication.submit')}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {t('objects.duplication.explanation', { count: planCount })}
      </Typography>
      <BoundTextField
        form={form}
        name="code"
        nextName="name"
        kind="code"
        icon="pound"
        label={t('objects.duplication.code')}
      />
      <BoundTextField
        form={form}
        name="name"
        submitsOnReturn
        icon="tag-outline"
        label={t('objects.fields.name')}
      />
    </FormSheet>
  );
}

function RetirementSheet({ object, onClose }: ObjectSheetProps): ReactElement {
  const form = useRetirementForm({ object, onClose });
  return (
    <FormSheet
      form={form}
      title={t('objects.retirement.title')}
      submitLabel={t('objects.actions.retire')}
      submitVariant="destructive"
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {t('objects.retirement.explanation', { name: object.name })}
      </Typography>
      <BoundField
        form={form}
        name="retirement"
        render={field => <RetirementFields {...field} object={object} />}
      />
    </FormSheet>
  );
}

interface Props extends ObjectMenuViewModel {
  object: MaintenanceObject;
}

/** The object's menu, or the sheet that one of its actions opened. */
export function ObjectSheets({ object, actions, sheet, setSheet }: Props): ReactElement | null {
  const closeSheet = (): void => setSheet(null);
  switch (sheet) {
    case null:
      return null;
    case 'menu':
      return <ActionSheet title={object.code} actions={actions} onClose={closeSheet} />;
    case 'labels':
      return <ObjectLabelSheet object={object} onClose={closeSheet} />;
    case 'logbook':
      return <LogbookSheet object={object} onClose={closeSheet} />;
    case 'duplication':
      return <DuplicationSheet object={object} onClose={closeSheet} />;
    case 'retirement':
      return <RetirementSheet object={object} onClose={closeSheet} />;
  }
}
