import type { Session } from '../../../shared/session/Session';
import { recordsChanged } from '../../../shared/store/replica';

const MAX_PAGE_SIZE = 500;

/** Reads an event with its resources and photos from the server and puts them in the store. */
export async function loadEvent({ api, store }: Session, id: string): Promise<void> {
  const query = { parentId: id, limit: MAX_PAGE_SIZE };
  const [event, resources, attachments] = await Promise.all([
    api.get('/events/{id}', { path: { id } }),
    api.get('/resources', { query }),
    api.get('/attachments', { query }),
  ]);
  store.dispatch(
    recordsChanged({
      records: { events: [event], resources: resources.results, attachments: attachments.results },
    }),
  );
}
