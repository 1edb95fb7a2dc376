import { z } from 'zod';

import { formatServerAddress, parseServerAddress } from '../../../shared/domain/serverAddress';
import { type FormOf, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useDeviceSettings } from '../../../shared/settings/deviceSettings';

const addressSchema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string(t('auth.server.invalid')))
    .refine(url => __DEV__ || url.startsWith('https://'), t('auth.server.unencrypted')),
});

export function useServerAddressForm(onSaved: () => void): FormOf<typeof addressSchema> {
  const { settings, updateSettings } = useDeviceSettings();
  return useSubmitForm({
    schema: addressSchema,
    defaultValues: { serverUrl: formatServerAddress(settings.serverUrl) },
    save: updateSettings,
    onSaved,
  });
}
