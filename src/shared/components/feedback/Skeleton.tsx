import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { Card, RowCard } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

export type SkeletonShape = 'card' | 'row';

export function SkeletonBlock({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

function SkeletonCard(): ReactElement {
  return (
    <Card>
      <Row justify="space-between">
        <SkeletonBlock width={56} height={22} />
        <SkeletonBlock width={84} height={22} />
      </Row>
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="100%" height={48} />
    </Card>
  );
}

function SkeletonRow(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <SkeletonBlock width={40} height={40} />
      <Column fill gap="sm">
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="35%" height={12} />
      </Column>
    </Row>
  );
}

interface Props {
  shape: SkeletonShape;
  itemCount?: number;
}

export function Skeleton({ shape, itemCount = 4 }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const indexes = [...Array(itemCount).keys()];
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      {shape === 'card' ? (
        <Column gap="md">
          {indexes.map(index => (
            <SkeletonCard key={index} />
          ))}
        </Column>
      ) : (
        <RowCard>
          {indexes.map(index => (
            <SkeletonRow key={index} />
          ))}
        </RowCard>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radius.pill, backgroundColor: colors.border },
  row: { padding: spacing.md },
}));
