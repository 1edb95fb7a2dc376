import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import type { LocalValueDefinition } from '../../../shared/store/localValues';
import type { Catalogue } from '../domain/types';
import { fetchCatalogue } from '../services/reportRequests';

const CACHED_CATALOGUE: LocalValueDefinition<Catalogue | null> = {
  name: 'reportCatalogue',
  defaultValue: null,
};

export interface CatalogueState {
  /** Null until `catalogueQuery` has succeeded once on this phone. */
  catalogue: Catalogue | null;
  catalogueQuery: ServerQuery<void>;
}

/** Returns the cached catalogue at once, and refreshes it from the server. */
export function useCatalogue(): CatalogueState {
  const [catalogue, setCatalogue] = useLocalValue(CACHED_CATALOGUE);
  const catalogueQuery = useServerQuery({}, api => fetchCatalogue(api).then(setCatalogue));
  return { catalogue, catalogueQuery };
}
