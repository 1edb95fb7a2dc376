import type { ReactElement } from 'react';
import { View } from 'react-native';
// On Android the pan gesture of a sheet cancels the scrolling of React Native's own `ScrollView`.
import { ScrollView } from 'react-native-gesture-handler';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';
import type { Option } from './Option';

export interface SegmentOption<Value extends string> extends Option<Value> {
  /** Shown after `label`, or below it in a narrow window. */
  count?: number;
}

interface Props<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'surface' | 'header';
}

function formatLabel({ label, count }: SegmentOption<string>, separator: string): string {
  return count === undefined ? label : label + separator + t('common.number', { value: count });
}

/** Tabs in one track. The track scrolls sideways if large text makes them wider than it. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'surface',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const countSeparator = useIsNarrowWindow() ? '\n' : ' ';
  const unselectedColor = variant === 'header' ? 'onPrimary' : 'neutral';
  return (
    <View style={[styles.track, styles[variant]]}>
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onSelectedSegment' : unselectedColor;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={formatLabel(option, ' ')}
              aria-selected={isSelected}
              hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Typography variant="label" color={color} isCentered>
                {formatLabel(option, countSeparator)}
              </Typography>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { overflow: 'hidden', borderRadius: radius.button },
  surface: { backgroundColor: tones.neutral.tint },
  header: { backgroundColor: colors.headerInset },
  segments: { flexGrow: 1, padding: spacing.xs },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: 6,
    borderRadius: radius.button - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
