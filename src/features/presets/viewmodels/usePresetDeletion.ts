import { useState } from 'react';

import { hasErrorCode } from '../../../shared/api/ApiError';
import { useConfirmation, useToast } from '../../../shared/components';
import type { Preset, PresetTable } from '../../../shared/domain/presets';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { deletePreset } from '../services/presetRequests';

interface PresetDeletion {
  confirmDeletion: Action<[Preset]>;
  /** Names the plans that use the preset, which is too much text for a toast. */
  refusalMessage: string | null;
}

export function usePresetDeletion(table: PresetTable, onDeleted: () => void): PresetDeletion {
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  const confirmDeletion = useAction(async ({ id, name }: Preset) => {
    const isConfirmed = await askConfirmation({
      title: t(`presets.${table}.deletionTitle`),
      message: t('presets.deletionMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deletePreset(session, table, id);
      showToast(t(`presets.${table}.deleted`));
      onDeleted();
    } catch (error) {
      if (!hasErrorCode(error, 'preset_in_use')) {
        throw error;
      }
      setRefusalMessage(error.message);
    }
  });

  return { confirmDeletion, refusalMessage };
}
