import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, IconTile, Row, Touchable, Typography } from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { CalibrationPill, ObjectStatusPill } from '../../../shared/components/records/RecordPills';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { t } from '../../../shared/i18n';
import { useRecord } from '../../../shared/store/hooks';
import { spacing, TOUCH_TARGET_SIZE } from '../../../shared/theme';
import type { ObjectNode } from '../domain/tree';
import { useOpenObject } from '../viewmodels/useOpenObject';
import { DueCountPill } from './DueCountPill';
import { formatObjectDetails } from './formatObjectDetails';

const INDENT_WIDTH = 12;
/** A deeper node is not indented further, and names its parent instead. */
const MAX_INDENT_DEPTH = 4;
const ICON_COLUMN_WIDTH = 44;

interface Props {
  node: ObjectNode;
  /** False for a node that is visible only as the ancestor of a match. */
  isMatch: boolean;
  hasChildren: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function TreeRow({ node, isMatch, hasChildren, isExpanded, onToggle }: Props): ReactElement {
  const { object, depth } = node;
  const openObject = useOpenObject();
  const hasIcon = !useIsNarrowWindow();
  const parent = useRecord('objects', depth > MAX_INDENT_DEPTH ? object.parentId : null);
  const hasPills = object.status !== 'active' || object.calibrationResult !== 'not_required';
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  return (
    <View style={[styles.row, { paddingLeft: hasChildren ? indent : indent + TOUCH_TARGET_SIZE }]}>
      {hasChildren && (
        <Touchable
          aria-label={t(isExpanded ? 'explorer.tree.collapse' : 'explorer.tree.expand', {
            name: object.name,
          })}
          aria-expanded={isExpanded}
          hitSlop={{ left: indent }}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
        </Touchable>
      )}
      <Touchable
        accessibilityHint={isMatch ? undefined : t('explorer.tree.containsMatches')}
        onPress={() => openObject(object)}
        style={styles.content}
      >
        <Row>
          {hasIcon && (
            <View style={[styles.icon, !isMatch && styles.dimmed]}>
              <IconTile
                icon={OBJECT_TYPE_ICONS[object.type]}
                tone={isMatch ? 'primary' : 'neutral'}
              />
            </View>
          )}
          <Column fill>
            <Typography
              variant={isMatch ? 'bodyStrong' : 'body'}
              color={isMatch ? 'text' : 'textSecondary'}
              numberOfLines={3}
            >
              {object.name}
            </Typography>
            <Typography variant="caption" color="textSecondary" numberOfLines={3}>
              {formatObjectDetails(object, parent)}
            </Typography>
          </Column>
          <DueCountPill objectId={object.id} />
        </Row>
        {hasPills && (
          <View style={styles.row}>
            {hasIcon && <View style={styles.pillInset} />}
            <Row wrap gap="xs" style={styles.pills}>
              {object.status !== 'active' && <ObjectStatusPill status={object.status} />}
              <CalibrationPill object={object} />
            </Row>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: { alignItems: 'center', justifyContent: 'center', width: TOUCH_TARGET_SIZE },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 58,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: { width: ICON_COLUMN_WIDTH },
  // Aligns the pills with the text, and shrinks before a pill would be truncated.
  pillInset: { flexShrink: 1, width: ICON_COLUMN_WIDTH + spacing.sm },
  pills: { maxWidth: '100%' },
  dimmed: { opacity: 0.55 },
});
