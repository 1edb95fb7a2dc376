import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import {
  type ReorderableListReorderEvent,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { t } from '../../i18n';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { Icon } from '../base/Icon';
import { ActionSheet, type SheetAction } from '../sheets/ActionSheet';

const MAX_TAP_DISTANCE = 10;

interface Props {
  itemName: string;
  index: number;
  itemCount: number;
  /** The list's own `onReorder`, which a move chosen from the menu also calls. */
  onReorder: (event: ReorderableListReorderEvent) => void;
}

function buildMoveActions({ index, itemCount, onReorder }: Props): SheetAction[] {
  const moves = [
    { name: 'toTop', icon: 'arrow-collapse-up', to: 0 },
    { name: 'up', icon: 'arrow-up', to: index - 1 },
    { name: 'down', icon: 'arrow-down', to: index + 1 },
    { name: 'toBottom', icon: 'arrow-collapse-down', to: itemCount - 1 },
  ] as const;
  return moves
    .filter(({ to }) => to !== index && to >= 0 && to < itemCount)
    .map(({ name, icon, to }) => ({
      label: t(`common.move.${name}`),
      icon,
      onPress: () => onReorder({ from: index, to }),
    }));
}

/** Drags its item of a `ReorderableList`. A tap opens a menu that moves the item without a drag. */
export function DragHandle(props: Props): ReactElement {
  const startDrag = useReorderableDrag();
  const pressRef = useRef({ pageY: 0, frameId: 0 });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t('common.move.item', { name: props.itemName });

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressRef.current = { pageY: nativeEvent.pageY, frameId: requestAnimationFrame(startDrag) };
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // The list never ends a drag that starts after the touch has ended.
    cancelAnimationFrame(pressRef.current.frameId);
    const hasMoved = Math.abs(nativeEvent.pageY - pressRef.current.pageY) > MAX_TAP_DISTANCE;
    setIsMenuOpen(!hasMoved);
  }

  return (
    <>
      <Pressable
        testID="drag-handle"
        role="button"
        aria-label={label}
        disabled={props.itemCount < 2}
        onPressIn={handlePressIn}
        onPress={handlePress}
        style={styles.handle}
      >
        {({ pressed }) => <Icon name="drag" color={pressed ? 'primary' : 'textSecondary'} />}
      </Pressable>
      {isMenuOpen && (
        <ActionSheet
          title={label}
          actions={buildMoveActions(props)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
});
