import type { ReactElement } from 'react';

import { FloatingButton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCanPlan } from '../../../shared/store/selectors/session';

export function AddObjectButton({ parentId }: { parentId?: string | null }): ReactElement | null {
  const navigation = useAppNavigation();
  return useAppSelector(selectCanPlan) ? (
    <FloatingButton
      label={t('explorer.add')}
      onPress={() => navigation.navigate('ObjectForm', { parentId: parentId ?? undefined })}
    />
  ) : null;
}
