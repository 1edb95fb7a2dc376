import { useState } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import type { SheetAction } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectCanPlan, selectIsOnline } from '../../../shared/store/selectors/session';
import { useObjectDeletion } from './useObjectDeletion';

type SheetName = 'menu' | 'labels' | 'logbook' | 'duplication' | 'retirement';

export interface ObjectMenuViewModel {
  actions: SheetAction[];
  sheet: SheetName | null;
  setSheet: (sheet: SheetName | null) => void;
}

export function useObjectMenuViewModel(object: MaintenanceObject): ObjectMenuViewModel {
  const navigation = useAppNavigation();
  const canPlan = useAppSelector(selectCanPlan);
  const disabledReason = useAppSelector(selectIsOnline) ? undefined : t('common.needsConnection');
  const parent = useRecord('objects', object.parentId);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const deletion = useObjectDeletion(object, () => setSheet('retirement'));
  const objectId = object.id;
  const isRetired = object.status === 'retired';

  const actions: (SheetAction | false)[] = [
    canPlan && {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ObjectForm', { objectId }),
    },
    canPlan &&
      !isRetired && {
        label: t('objects.actions.newOrder'),
        icon: 'clipboard-plus-outline',
        onPress: () => navigation.navigate('OrderForm', { objectId }),
      },
    canPlan &&
      !isRetired && {
        label: t('objects.actions.addChild'),
        icon: 'file-tree-outline',
        onPress: () => navigation.navigate('ObjectForm', { parentId: objectId }),
      },
    canPlan && {
      label: t('objects.actions.duplicate'),
      icon: 'content-copy',
      disabledReason,
      onPress: () => setSheet('duplication'),
    },
    { label: t('labels.title'), icon: 'qrcode', disabledReason, onPress: () => setSheet('labels') },
    {
      label: t('logbook.title'),
      icon: 'book-open-outline',
      disabledReason,
      onPress: () => setSheet('logbook'),
    },
    parent !== undefined && {
      label: t('objects.actions.openParent'),
      description: parent.name,
      icon: 'arrow-up-left',
      onPress: () => navigation.push('ObjectDetail', { objectId: parent.id }),
    },
    canPlan &&
      !isRetired && {
        label: t('objects.actions.retire'),
        icon: 'archive-outline',
        disabledReason,
        onPress: () => setSheet('retirement'),
      },
    canPlan && {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      disabledReason,
      onPress: deletion.run,
    },
  ];
  return { actions: actions.filter(action => action !== false), sheet, setSheet };
}
