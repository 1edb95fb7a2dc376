import type { ReactElement } from 'react';

import { Banner, ListRow, Pill, RowCard, Sheet } from '../../../shared/components';
import { sortBy } from '../../../shared/domain/collections';
import { getNaturalSortKey } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';

interface Props {
  currentGroupId: string | null;
  onSend: (recipientGroupId: string) => void;
  onClose: () => void;
}

export function RecipientGroupSheet({ currentGroupId, onSend, onClose }: Props): ReactElement {
  const groups = useAppSelector(state => state.replica.tables.recipients);
  return (
    <Sheet title={t('orderDetail.email.chooseGroup')} onClose={onClose}>
      {groups.size === 0 ? (
        <Banner message={t('orderDetail.email.noGroups')} />
      ) : (
        <RowCard>
          {sortBy(groups.values(), group => getNaturalSortKey(group.name)).map(group => (
            <ListRow
              key={group.id}
              icon="email-fast-outline"
              title={group.name}
              subtitle={group.emails.join(', ')}
              trailing={
                group.id === currentGroupId && <Pill label={t('orderDetail.email.preset')} />
              }
              onPress={() => {
                onClose();
                onSend(group.id);
              }}
            />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
