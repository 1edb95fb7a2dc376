import { type ReactElement, useState } from 'react';

import type { Code, CodeList } from '../../api/types';
import { normalizeSearchText } from '../../domain/text';
import { t } from '../../i18n';
import { formatCode } from '../../i18n/formatRecords';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectCodesOfList } from '../../store/selectors/codes';
import { selectIsAdmin } from '../../store/selectors/session';
import { selectActiveUsers } from '../../store/selectors/users';
import {
  EmptyState,
  type FieldBinding,
  FieldError,
  ListRow,
  PickerRow,
  Pill,
  Typography,
} from '..';
import { type RecordPickerProps, RecordPickerSheet } from './RecordPickerSheet';

export function getCodeSearchText(code: Code): string {
  return normalizeSearchText(formatCode(code));
}

function NoCodesState({ list, onClose }: { list: CodeList; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const admins = useAppSelector(selectActiveUsers).filter(user => user.role === 'admin');
  const names = admins.map(admin => admin.displayName).join(t('records.noCodes.nameSeparator'));

  function openCodeLists(): void {
    onClose();
    navigation.navigate('CodeLists', { list });
  }

  return (
    <EmptyState
      icon="tag-outline"
      title={t('records.noCodes.title')}
      message={isAdmin ? t('records.noCodes.addCodes') : t('records.noCodes.askAdmin', { names })}
      action={
        isAdmin ? { label: t('records.noCodes.openCodeLists'), onPress: openCodeLists } : undefined
      }
    />
  );
}

export function CodePickerSheet({
  list,
  ...props
}: { list: CodeList } & Omit<RecordPickerProps, 'title'>): ReactElement {
  const codes = useAppSelector(state => selectCodesOfList(state, list));
  return (
    <RecordPickerSheet
      {...props}
      title={t(`records.codeNames.${list}`)}
      items={codes.filter(code => code.active)}
      getSearchText={getCodeSearchText}
      emptyState={<NoCodesState list={list} onClose={props.onClose} />}
      renderRow={(code, selection) => (
        <PickerRow {...selection} title={code.text} subtitle={code.code} />
      )}
    />
  );
}

interface RowProps extends FieldBinding<string | null> {
  list: CodeList;
  hint?: string;
  isReadOnly?: boolean;
}

/** A row of a `RowCard` that shows the code chosen from `list` and opens its picker. */
export function CodePickerRow({
  list,
  value,
  onChange,
  error,
  hint,
  isReadOnly = false,
}: RowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const code = useRecord('codes', value);
  const title = t(`records.codeNames.${list}`);
  const placeholder = t(isReadOnly ? 'common.none' : 'common.choose');
  return (
    <>
      <ListRow
        aria-label={`${title}: ${code ? formatCode(code) : placeholder}`}
        title={t(`records.codeLists.${list}`)}
        subtitle={error || code ? undefined : hint}
        hasChevron={!isReadOnly}
        trailing={
          code ? (
            <Pill label={formatCode(code)} />
          ) : (
            <Typography color="textSecondary">{placeholder}</Typography>
          )
        }
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      >
        <FieldError message={error} />
      </ListRow>
      {isOpen && (
        <CodePickerSheet
          isClearable
          list={list}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
