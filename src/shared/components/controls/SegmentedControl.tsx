import type { ReactElement } from 'react';
import { View } from 'react-native';
// On Android the pan gesture of a sheet cancels the scrolling of React Native's own `ScrollView`.
import { ScrollView } from 'react-native-gesture-handler';

import { createStyles, radius, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';
import type { Option } from './Option';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'surface' | 'header';
}

/** Tabs in one track. The track scrolls sideways if large text makes them wider than it. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'surface',
}: Props<Value>): ReactElement {
  const styles = useStyles();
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
              aria-label={option.label}
              aria-selected={isSelected}
              hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Typography variant="label" color={color} numberOfLines={1}>
                {option.label}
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
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
