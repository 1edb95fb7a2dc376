import { useState } from 'react';

import type { Code, CodeList } from '../../../shared/api/types';
import { useToast } from '../../../shared/components';
import { getCodeSearchText } from '../../../shared/components/records/CodePicker';
import { filterBySearch } from '../../../shared/domain/text';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCodesOfList } from '../../../shared/store/selectors/codes';
import { createStarterCodes } from '../services/codeRequests';

interface CodeListsViewModel {
  list: CodeList;
  setList: (list: CodeList) => void;
  query: string;
  setQuery: (query: string) => void;
  isListEmpty: boolean;
  matchingCodes: readonly Code[];
  addStarterCodes: Action;
}

export function useCodeListsViewModel(initialList: CodeList = 'fault'): CodeListsViewModel {
  const session = useSession();
  const showToast = useToast();
  const [list, setList] = useState(initialList);
  const [query, setQuery] = useState('');
  const codes = useAppSelector(state => selectCodesOfList(state, list));
  const addStarterCodes = useAction(async () => {
    await createStarterCodes(session);
    showToast(t('codes.starterCodesAdded'));
  });
  return {
    list,
    setList,
    query,
    setQuery,
    isListEmpty: codes.length === 0,
    matchingCodes: filterBySearch(codes, query, getCodeSearchText),
    addStarterCodes,
  };
}
