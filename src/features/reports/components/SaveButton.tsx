import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { ReportBuilderViewModel } from '../viewmodels/useReportBuilderViewModel';
import { TemplateNameSheet } from './sheets/TemplateNameSheet';

/** Saves the report as a template. For an open template, it first asks whether to overwrite it. */
export function SaveButton({ builder }: { builder: ReportBuilderViewModel }): ReactElement {
  const { title, editor, template, markSaved, saveChanges } = builder;
  const [sheet, setSheet] = useState<'actions' | 'name' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <IconButton
        variant="header"
        icon="content-save-outline"
        label={t('reports.templates.save')}
        onPress={() => setSheet(template ? 'actions' : 'name')}
      />
      {sheet === 'actions' && template && (
        <ActionSheet
          title={t('reports.templates.save')}
          onClose={closeSheet}
          actions={[
            {
              label: t('reports.templates.saveChanges'),
              description: template.name,
              icon: 'content-save-outline',
              onPress: () => saveChanges.run(template),
            },
            {
              label: t('reports.templates.saveAsNew'),
              icon: 'content-save-plus-outline',
              onPress: () => setSheet('name'),
            },
          ]}
        />
      )}
      {sheet === 'name' && (
        <TemplateNameSheet
          title={t('reports.templates.saveAs')}
          target={{ definition: editor.definition }}
          defaultName={template ? t('reports.templates.copyName', { name: title }) : title}
          onSaved={markSaved}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
