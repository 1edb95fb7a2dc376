import type { ReactElement } from 'react';

import type { RowOf } from '../../../shared/api/types';
import { BoundTextField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { usePrinterForm } from '../viewmodels/usePrinterForm';
import { PresetFormSheet } from './PresetFormSheet';

interface Props {
  printer?: RowOf<'printers'>;
  onClose: () => void;
}

export function PrinterSheet({ printer, onClose }: Props): ReactElement {
  const form = usePrinterForm(printer, onClose);
  return (
    <PresetFormSheet table="printers" preset={printer} form={form} onClose={onClose}>
      <BoundTextField
        form={form}
        name="name"
        nextName="description"
        icon="printer-outline"
        label={t('presets.name')}
        placeholder={t('presets.printers.namePlaceholder')}
      />
      <BoundTextField
        form={form}
        name="description"
        multiline
        label={t('presets.printers.description')}
        hint={t('presets.printers.descriptionHint')}
      />
    </PresetFormSheet>
  );
}
