import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import type { ScannerViewProps } from '../../platform/Camera';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, radius, spacing } from '../../theme';
import { Column, IconButton, Row, Typography } from '..';

/** The live camera with its aiming frame and torch button. */
export function Viewfinder(listeners: Omit<ScannerViewProps, 'isTorchOn'>): ReactElement {
  const styles = useStyles();
  const { ScannerView } = usePlatform().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.container}>
      <Column fill align="center" justify="center">
        <ScannerView isTorchOn={isTorchOn} {...listeners} />
        <View style={styles.frame} />
      </Column>
      <Row gap="md" style={styles.controls}>
        <Column fill>
          <Typography variant="bodyStrong" color="onPrimary">
            {t('scan.hint')}
          </Typography>
        </Column>
        <IconButton
          variant="header"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const FRAME_SIZE = 220;

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    minHeight: 340,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.scrim,
  },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  controls: { padding: spacing.lg },
}));
