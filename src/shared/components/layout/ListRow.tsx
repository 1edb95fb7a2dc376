import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { IconTile } from '../base/IconTile';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Typography } from '../base/Typography';
import { Column } from './Flex';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown before the title, where `icon` does not fit the purpose. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A narrow window omits the chevron, to leave its width to the text. */
  hasChevron?: boolean;
  /** Removes the limit of three lines, for text that the user can read nowhere else. */
  isTextComplete?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron = false,
  isTextComplete = false,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const maxLineCount = isTextComplete ? undefined : 3;
  const isNarrowWindow = useIsNarrowWindow();
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <Column fill style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        )}
        {children}
      </Column>
      {trailing}
      {hasChevron && !isNarrowWindow && <Icon name="chevron-right" />}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { minWidth: '30%' },
});
