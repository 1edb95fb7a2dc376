import type { ReactElement } from 'react';

import {
  Button,
  type ButtonProps,
  Column,
  EmptyState,
  type IconName,
  OlderRecordsStatus,
} from '../../../shared/components';
import { AttachmentSection } from '../../../shared/components/attachments';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsReplicaComplete } from '../../../shared/store/selectors/session';
import type { ObjectDetailViewModel } from '../viewmodels/useObjectDetailViewModel';

const EMPTY_ICONS = {
  history: 'history',
  plans: 'calendar-sync-outline',
  children: 'file-tree-outline',
  trends: 'chart-line',
} as const satisfies Record<string, IconName>;

function EmptyTab({
  tab,
  action,
}: {
  tab: keyof typeof EMPTY_ICONS;
  action?: ButtonProps;
}): ReactElement {
  return (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={t(`objects.empty.${tab}.title`)}
      message={t(`objects.empty.${tab}.message`)}
      secondaryAction={action}
    />
  );
}

interface Props {
  objectId: string;
  canAddChild: boolean;
  viewModel: ObjectDetailViewModel;
}

/** What follows the items of the current tab, or replaces them if there are none. */
export function TabFooter({ objectId, canAddChild, viewModel }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const { tab, items, historyPages, trendQuery } = viewModel;
  const isEmpty = useAppSelector(selectIsReplicaComplete) && items.length === 0;
  const addChildButton: ButtonProps = {
    label: t('objects.actions.addChild'),
    icon: 'plus',
    onPress: () => navigation.navigate('ObjectForm', { parentId: objectId }),
  };
  switch (tab) {
    case 'history':
      if (isEmpty && historyPages.query.status === 'success') {
        return <EmptyTab tab={tab} />;
      }
      return <OlderRecordsStatus subject={tab} {...historyPages} />;
    case 'plans':
      return isEmpty ? <EmptyTab tab={tab} /> : null;
    case 'children':
      if (isEmpty) {
        return <EmptyTab tab={tab} action={canAddChild ? addChildButton : undefined} />;
      }
      return canAddChild ? <Button variant="secondary" {...addChildButton} /> : null;
    case 'trends':
      if (isEmpty && trendQuery.status === 'success') {
        return <EmptyTab tab={tab} />;
      }
      return <OlderRecordsStatus subject={tab} query={trendQuery} />;
    case 'files':
      return (
        <Column gap="md">
          <AttachmentSection parentType="object" parentId={objectId} />
        </Column>
      );
  }
}
