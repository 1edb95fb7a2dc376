import type { Upload } from '../../../shared/domain/attachments';
import { t } from '../../../shared/i18n';
import { formatEventTitle, joinDetails } from '../../../shared/i18n/formatRecords';
import { selectEvents } from '../../../shared/store/selectors/events';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectOrders } from '../../../shared/store/selectors/orders';
import type { RootState } from '../../../shared/store/store';

function selectParentName(state: RootState, { parentType, parentId }: Upload): string | undefined {
  switch (parentType) {
    case 'object':
      return selectObjects(state).get(parentId)?.name;
    case 'work_order':
      return selectOrders(state).get(parentId)?.title;
    case 'event': {
      const event = selectEvents(state).get(parentId);
      return event && formatEventTitle(event.type, selectObjects(state).get(event.objectId));
    }
  }
}

export function selectUploadTitle(state: RootState, upload: Upload): string {
  const name = upload.kind === 'photo' ? t('attachments.photo') : upload.fileName;
  return joinDetails(name, selectParentName(state, upload));
}
