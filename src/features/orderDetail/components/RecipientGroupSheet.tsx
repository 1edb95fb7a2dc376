import type { ReactElement } from 'react';

import { Banner, ListRow, Pill, RowCard, Sheet } from '../../../shared/components';
import { getPresetDetails } from '../../../shared/domain/presets';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectPresetsByName } from '../../../shared/store/selectors/presets';

interface Props {
  currentGroupId: string | null;
  onSend: (recipientGroupId: string) => void;
  onClose: () => void;
}

export function RecipientGroupSheet({ currentGroupId, onSend, onClose }: Props): ReactElement {
  const groups = useAppSelector(state => selectPresetsByName(state, 'recipients'));
  return (
    <Sheet title={t('orderDetail.email.chooseGroup')} onClose={onClose}>
      {groups.length === 0 ? (
        <Banner message={t('orderDetail.email.noGroups')} />
      ) : (
        <RowCard>
          {groups.map(group => (
            <ListRow
              key={group.id}
              icon="email-fast-outline"
              title={group.name}
              subtitle={getPresetDetails(group)}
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
