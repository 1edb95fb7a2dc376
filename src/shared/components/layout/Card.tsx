import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Typography } from '../base/Typography';
import { Column, Row } from './Flex';

interface HeadingProps {
  title?: string;
  icon?: IconName;
  /** Shown at the right end of the heading. */
  accessory?: ReactNode;
}

interface CardProps extends HeadingProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CardHeading({ title, icon, accessory }: HeadingProps): ReactElement {
  return (
    <Row>
      {icon && <Icon name={icon} size={16} color="primary" />}
      <Column fill>
        <Typography role="heading" variant="overline" color="primary">
          {title}
        </Typography>
      </Column>
      {accessory}
    </Row>
  );
}

/** A padded surface with an optional upper-case heading. */
export function Card({ style, children, ...heading }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.padded, style]}>
      {heading.title !== undefined && <CardHeading {...heading} />}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.surface, styles.padded, style]} {...props} />;
}

interface RowCardProps extends CardProps {
  /** Shown between the heading and the first row. */
  summary?: ReactNode;
}

/** A card whose children are full-width rows, with a line between each two. */
export function RowCard({ style, summary, children, ...heading }: RowCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]}>
      {heading.title !== undefined && (
        <View style={styles.rowCardHeading}>
          <CardHeading {...heading} />
          {summary}
        </View>
      )}
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Draws a line between this item and the next. Defaults to true. */
  hasSeparator?: boolean;
  children: ReactNode;
}

/** One item of a virtualised list whose items together look like a `RowCard`. */
export function CardSegment({
  isFirst,
  isLast,
  hasSeparator = true,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast ? styles.lastSegment : !hasSeparator && styles.joinedSegment,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.md },
  rowCardHeading: {
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  joinedSegment: { borderBottomWidth: 0 },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
