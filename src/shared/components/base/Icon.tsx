import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type ForegroundColor, useForegroundColor } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textSecondary' }: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useForegroundColor(color)} />
  );
}
