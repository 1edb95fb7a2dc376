/** Reports cover the past, so these lists include retired objects and inactive users and codes. */
import type { ReactElement } from 'react';

import type { CodeList } from '../../../../shared/api/types';
import { getCodeSearchText } from '../../../../shared/components/records/CodePicker';
import { getUserSearchText } from '../../../../shared/components/records/UserPicker';
import { getObjectSearchText } from '../../../../shared/domain/objects';
import { t } from '../../../../shared/i18n';
import { useAppSelector } from '../../../../shared/store/hooks';
import { selectCodesOfList } from '../../../../shared/store/selectors/codes';
import { selectObjectsByName } from '../../../../shared/store/selectors/objects';
import { selectUsersByName } from '../../../../shared/store/selectors/users';
import { type MultiPickerProps, MultiPickerSheet } from './MultiPickerSheet';

export function ObjectsFilterSheet(props: MultiPickerProps): ReactElement {
  return (
    <MultiPickerSheet
      {...props}
      items={useAppSelector(selectObjectsByName)}
      searchLabel={t('records.objectSearch')}
      getSearchText={getObjectSearchText}
      getRowText={object => ({ title: object.name, subtitle: object.code })}
    />
  );
}

export function UsersFilterSheet(props: MultiPickerProps): ReactElement {
  return (
    <MultiPickerSheet
      {...props}
      items={useAppSelector(selectUsersByName)}
      getSearchText={getUserSearchText}
      getRowText={user => ({ title: user.displayName, subtitle: t(`records.roles.${user.role}`) })}
    />
  );
}

export function CodesFilterSheet({
  list,
  ...props
}: MultiPickerProps & { list: CodeList }): ReactElement {
  return (
    <MultiPickerSheet
      {...props}
      items={useAppSelector(state => selectCodesOfList(state, list))}
      getSearchText={getCodeSearchText}
      getRowText={code => ({ title: code.text, subtitle: code.code })}
    />
  );
}
