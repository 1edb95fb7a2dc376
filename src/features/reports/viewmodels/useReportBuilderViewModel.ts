import { useState } from 'react';

import { useToast } from '../../../shared/components';
import { useLeaveConfirmation } from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { useRecord } from '../../../shared/store/hooks';
import { hasSameSetup, hasSameSubject } from '../domain/definition';
import { formatDefaultTitle } from '../domain/formatReport';
import type { ReportTemplate } from '../domain/types';
import { updateTemplate } from '../services/templateRequests';
import {
  type DefinitionEditor,
  type InitialReport,
  useDefinitionEditor,
} from './useDefinitionEditor';
import { type ReportPreview, useReportPreview } from './useReportPreview';

export const BUILDER_TABS = ['setup', 'chart', 'table'] as const;
type BuilderTab = (typeof BUILDER_TABS)[number];

export interface ReportBuilderParams extends InitialReport {
  /** The name of the opened template or starter. Undefined for a new report. */
  name?: string;
  templateId?: string;
}

export interface ReportBuilderViewModel {
  title: string;
  tab: BuilderTab;
  changeTab: (tab: BuilderTab) => void;
  editor: DefinitionEditor;
  preview: ReportPreview;
  /** Undefined until the report is saved, and after its template was deleted elsewhere. */
  template: ReportTemplate | undefined;
  markSaved: (template: ReportTemplate) => void;
  saveChanges: Action<[ReportTemplate]>;
}

function chooseInitialTab({ name, definition }: ReportBuilderParams): BuilderTab {
  if (name === undefined) {
    return 'setup';
  }
  return definition.groupBy && definition.chart !== 'none' ? 'chart' : 'table';
}

export function useReportBuilderViewModel(params: ReportBuilderParams): ReportBuilderViewModel {
  const session = useSession();
  const showToast = useToast();
  const editor = useDefinitionEditor(params);
  const { source, definition } = editor;
  const preview = useReportPreview(definition);
  const [tab, setTab] = useState(chooseInitialTab(params));
  const [saved, setSaved] = useState({ id: params.templateId, definition: params.definition });
  const template = useRecord('templates', saved.id);

  useLeaveConfirmation(!hasSameSetup(definition, saved.definition));

  function changeTab(nextTab: BuilderTab): void {
    setTab(nextTab);
    preview.setOffset(0);
  }

  function markSaved({ id }: ReportTemplate): void {
    setSaved({ id, definition });
  }

  const saveChanges = useAction(async ({ id }: ReportTemplate) => {
    markSaved(await updateTemplate(session, id, definition));
    showToast(t('reports.templates.saved'));
  });

  const initialName = hasSameSubject(definition, params.definition) ? params.name : undefined;
  const title = template?.name ?? initialName ?? formatDefaultTitle(source, definition);
  return { title, tab, changeTab, editor, preview, template, markSaved, saveChanges };
}
