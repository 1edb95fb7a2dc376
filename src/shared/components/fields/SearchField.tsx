import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../i18n';
import { createStyles } from '../../theme';
import { Icon } from '../base/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { BareInput } from './BareInput';
import { type FieldBinding, useFieldStyles } from './FieldFrame';

const MAX_NARROW_PLACEHOLDER_LENGTH = 21;

interface Props extends FieldBinding<string> {
  /** Lists what the search covers. The accessible name, and the placeholder where it fits. */
  label: string;
  /** A button beside the field. */
  accessory?: ReactNode;
  /** Called by the return key. */
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, accessory, onSubmit }: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const isLabelTooLong = useIsNarrowWindow() && label.length > MAX_NARROW_PLACEHOLDER_LENGTH;
  return (
    <Row>
      <View style={[fieldStyles.box, styles.box]}>
        <Icon name="magnify" />
        <BareInput
          role="searchbox"
          aria-label={label}
          placeholder={isLabelTooLong ? t('common.search') : label}
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={onSubmit}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {accessory}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { flex: 1, backgroundColor: colors.surface },
}));
