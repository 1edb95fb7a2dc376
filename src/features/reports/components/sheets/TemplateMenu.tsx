import type { ReactElement } from 'react';

import { ActionSheet } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useRecord } from '../../../../shared/store/hooks';
import { extractDefinition } from '../../domain/definition';
import { useTemplateDeletion } from '../../viewmodels/useTemplateDeletion';
import { TemplateNameSheet } from './TemplateNameSheet';

export interface TemplateMenuState {
  templateId: string;
  sheet: 'actions' | 'rename' | 'duplicate';
}

interface Props {
  /** Null while the menu is closed. */
  menu: TemplateMenuState | null;
  onChange: (menu: TemplateMenuState | null) => void;
}

/** Renames, duplicates or deletes a template. */
export function TemplateMenu({ menu, onChange }: Props): ReactElement | null {
  const template = useRecord('templates', menu?.templateId);
  const deletion = useTemplateDeletion();
  if (!menu || !template) {
    return null;
  }
  const { id, name } = template;
  const closeMenu = (): void => onChange(null);
  switch (menu.sheet) {
    case 'rename':
      return (
        <TemplateNameSheet
          title={t('reports.templates.rename')}
          target={{ templateId: id }}
          defaultName={name}
          onClose={closeMenu}
        />
      );
    case 'duplicate':
      return (
        <TemplateNameSheet
          title={t('reports.templates.duplicate')}
          target={{ definition: extractDefinition(template) }}
          defaultName={t('reports.templates.copyName', { name })}
          onClose={closeMenu}
        />
      );
    case 'actions':
      return (
        <ActionSheet
          title={name}
          onClose={closeMenu}
          actions={[
            {
              label: t('reports.templates.rename'),
              icon: 'pencil-outline',
              onPress: () => onChange({ ...menu, sheet: 'rename' }),
            },
            {
              label: t('reports.templates.duplicate'),
              icon: 'content-copy',
              onPress: () => onChange({ ...menu, sheet: 'duplicate' }),
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deletion.run(template),
            },
          ]}
        />
      );
  }
}
