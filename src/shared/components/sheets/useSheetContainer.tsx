import { type FC, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the closing animation. */
const REMOVAL_DELAY_MS = 400;

function createContainer(): { Container: FC<PropsWithChildren>; scheduleRemoval: () => void } {
  let removeContent: (() => void) | undefined;

  function Container({ children }: PropsWithChildren): ReactNode {
    const [isRemoved, setIsRemoved] = useState(false);
    useEffect(() => {
      removeContent = () => setIsRemoved(true);
    }, []);
    // VoiceOver skips only the siblings of a modal view, and this one is the navigator's sibling.
    return isRemoved ? null : (
      <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
        {children}
      </View>
    );
  }

  function scheduleRemoval(): void {
    setTimeout(() => removeContent?.(), REMOVAL_DELAY_MS);
  }

  return { Container, scheduleRemoval };
}

/**
 * Returns a `containerComponent` that removes the sheet after the calling component unmounts.
 * `BottomSheetModal` leaves its portal open if it unmounts before its first animation starts.
 */
export function useSheetContainer(): FC<PropsWithChildren> {
  const [{ Container, scheduleRemoval }] = useState(createContainer);
  useEffect(() => scheduleRemoval, [scheduleRemoval]);
  return Container;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
