import { type CSSProperties, type ReactElement, useState } from 'react';

import type {
  Camera,
  CameraPermission,
  ScannerViewProps,
} from '../../../src/shared/platform/Camera';

/** Set this `localStorage` key to "undetermined" or "denied" to preview those states. */
const PERMISSION_KEY = 'cameraPermission';

const PREVIEW_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
};

/** Submitting the input stands in for holding a label in front of the camera. */
function ScannerView({ isTorchOn, onRead }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <form
      action={() => onRead(text)}
      style={{ ...PREVIEW_STYLE, background: isTorchOn ? '#475569' : '#1e293b' }}
    >
      <input
        aria-label="Simulated label"
        placeholder="Simulated label"
        size={14}
        value={text}
        onChange={event => setText(event.target.value)}
      />
    </form>
  );
}

async function getPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as CameraPermission;
}

export const camera: Camera = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      localStorage.removeItem(PERMISSION_KEY);
    }
    return getPermission();
  },

  /** Acts as a user who grants the permission and returns to the app. */
  async openPermissionSettings() {
    localStorage.removeItem(PERMISSION_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },

  ScannerView,
};
