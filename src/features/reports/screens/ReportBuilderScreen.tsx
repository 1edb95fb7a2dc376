import { type ReactElement, useState } from 'react';

import {
  GradientHeader,
  MissingRecordScreen,
  QueryPlaceholder,
  Screen,
  ScrollContent,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRecord } from '../../../shared/store/hooks';
import { ReportBuilder } from '../components/ReportBuilder';
import { createDefinition, extractDefinition, findByKey } from '../domain/definition';
import { useCatalogue } from '../viewmodels/useCatalogue';

const DEFAULT_SOURCE_KEY = 'orders';

export function ReportBuilderScreen({ route }: ScreenProps<'ReportBuilder'>): ReactElement {
  const { templateId, starterKey } = route.params;
  const { catalogue, catalogueQuery } = useCatalogue();
  // The report stays open if its template is deleted elsewhere, and can be saved as a new one.
  const [openedTemplate] = useState(useRecord('templates', templateId));
  if (!catalogue) {
    return (
      <Screen>
        <GradientHeader title={openedTemplate?.name ?? t('reports.report')} />
        <ScrollContent>
          <QueryPlaceholder query={catalogueQuery} offlineMessage={t('reports.offline')} />
        </ScrollContent>
      </Screen>
    );
  }
  const report = openedTemplate ?? findByKey(catalogue.starters, starterKey)?.definition;
  const source = findByKey(catalogue.sources, report?.source ?? DEFAULT_SOURCE_KEY);
  if (!source || (!report && (templateId ?? starterKey))) {
    return <MissingRecordScreen title={t('reports.report')} />;
  }
  return (
    <ReportBuilder
      catalogue={catalogue}
      source={source}
      definition={report ? extractDefinition(report) : createDefinition(source)}
      name={report?.name}
      templateId={templateId}
    />
  );
}
