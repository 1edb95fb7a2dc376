import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../../domain/text';
import { createStyles, radius } from '../../theme';
import { Typography } from './Typography';

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Typography variant={size < 40 ? 'pill' : 'bodyStrong'} color="info" allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.info.tint,
  },
}));
