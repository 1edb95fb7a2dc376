import type { IconName } from '../base/Icon';

/** One choice of a segmented control, chip group or picker. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
}
