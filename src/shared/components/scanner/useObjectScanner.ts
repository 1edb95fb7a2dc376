import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { MaintenanceObject } from '../../api/types';
import { findObjectsByLabel } from '../../domain/labels';
import { useAppSelector } from '../../store/hooks';
import { selectObjects } from '../../store/selectors/objects';

export interface ObjectScannerProps {
  onChoose: (objectId: string) => void;
  /** Returns why a matching object cannot be chosen, if it cannot. */
  getDisabledReason?: (object: MaintenanceObject) => string | undefined;
}

interface ObjectScannerState {
  /** The latest text that did not identify one choosable object. Null while the camera runs. */
  unresolvedText: string | null;
  matches: MaintenanceObject[];
  resolveLabel: (text: string) => void;
  restartScan: () => void;
}

export function useObjectScanner({
  onChoose,
  getDisabledReason,
}: ObjectScannerProps): ObjectScannerState {
  const objects = useAppSelector(selectObjects);
  const [unresolvedText, setUnresolvedText] = useState<string | null>(null);
  const matches = useMemo(
    () => findObjectsByLabel(objects, unresolvedText ?? ''),
    [objects, unresolvedText],
  );

  function resolveLabel(text: string): void {
    Keyboard.dismiss();
    const [match, secondMatch] = findObjectsByLabel(objects, text);
    if (match && !secondMatch && getDisabledReason?.(match) === undefined) {
      onChoose(match.id);
    } else {
      setUnresolvedText(text.trim() || null);
    }
  }

  return { unresolvedText, matches, resolveLabel, restartScan: () => setUnresolvedText(null) };
}
