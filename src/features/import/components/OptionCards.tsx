import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ChipField, OptionField, SwitchRow } from '../../../shared/components';
import { OBJECT_TYPE_OPTIONS, WORK_KIND_OPTIONS } from '../../../shared/components/records/options';
import { t } from '../../../shared/i18n';
import { hasParentColumn } from '../domain/options';
import type { ImportResult } from '../domain/types';
import type { ImportViewModel } from '../viewmodels/useImportViewModel';

interface Props {
  viewModel: ImportViewModel;
}

/** The options that say how to read blank cells. */
export function OptionsCard({ viewModel }: Props): ReactElement {
  const { upload, options, changeOptions } = viewModel;
  return (
    <Card icon="tune-variant" title={t('imports.mapping.options')}>
      {upload.kind === 'objects' ? (
        <OptionField
          label={t('imports.mapping.defaultType')}
          options={OBJECT_TYPE_OPTIONS}
          value={options.defaultType}
          onChange={defaultType => changeOptions({ defaultType })}
        />
      ) : (
        <ChipField
          label={t('imports.mapping.defaultKind')}
          options={WORK_KIND_OPTIONS}
          value={options.defaultKind}
          onChange={defaultKind => changeOptions({ defaultKind })}
        />
      )}
      {hasParentColumn(options) && (
        <SwitchRow
          style={styles.switchRow}
          title={t('imports.mapping.blankParentRepeats')}
          subtitle={t('imports.mapping.blankParentHint')}
          value={options.blankParentRepeats}
          onChange={blankParentRepeats => changeOptions({ blankParentRepeats })}
        />
      )}
    </Card>
  );
}

/** The options that resolve the missing parents and invalid rows of `preview`. */
export function DecisionsCard({
  viewModel,
  preview,
}: Props & { preview: ImportResult }): ReactElement | null {
  const { options, changeOptions, loadPreview } = viewModel;
  const hasMissingParents = preview.missingParentCount > 0;
  const hasInvalidRows = preview.invalidCount > 0;
  if (!hasMissingParents && !hasInvalidRows) {
    return null;
  }
  return (
    <Card
      icon="tune-variant"
      title={t('imports.preview.decisions')}
      style={loadPreview.isPending && styles.disabled}
    >
      {hasMissingParents && (
        <SwitchRow
          style={styles.switchRow}
          title={t('imports.preview.createParents', { count: preview.missingParentCount })}
          subtitle={t('imports.preview.createParentsHint')}
          value={options.createMissingParents}
          onChange={createMissingParents => loadPreview.run({ createMissingParents })}
        />
      )}
      {hasMissingParents && options.createMissingParents && (
        <OptionField
          label={t('imports.preview.parentType')}
          options={OBJECT_TYPE_OPTIONS}
          value={options.parentType}
          onChange={parentType => loadPreview.run({ parentType })}
        />
      )}
      {hasInvalidRows && (
        <SwitchRow
          style={styles.switchRow}
          title={t('imports.preview.skipRows', { count: preview.invalidCount })}
          subtitle={t('imports.preview.skipRowsHint')}
          value={options.skipInvalidRows}
          onChange={skipInvalidRows => changeOptions({ skipInvalidRows })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
