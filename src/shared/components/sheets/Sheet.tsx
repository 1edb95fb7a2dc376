import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { SHEET_HEADER_HEIGHT, SheetFrame, type SheetFrameProps } from './SheetFrame';

export interface SheetProps extends SheetFrameProps {
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet as tall as its content. Render it to open it, and stop rendering to close it. */
export function Sheet({ footer, children, ...frameProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: footerHeight + spacing.xs }]}>
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        style={[styles.footer, { paddingBottom: bottomInset }]}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </SheetFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: SHEET_HEADER_HEIGHT },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
