import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';
import { Column } from '../layout/Flex';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';

interface Props extends FieldFrameProps {
  /** The chosen value as text, or undefined to show `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  renderPicker: (closePicker: () => void) => ReactElement;
}

/** A field that shows its value and opens a picker when tapped. Its name is "label: value". */
export function PickerField({
  valueText,
  placeholder = t('common.choose'),
  icon,
  renderPicker,
  ...frameProps
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.box, !!frameProps.error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} size={20} />}
        <Column fill>
          <Typography
            variant="input"
            color={valueText ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {text}
          </Typography>
        </Column>
        {!(icon && frameProps.fill) && <Icon name="chevron-down" size={20} />}
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
