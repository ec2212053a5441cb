import { phoneScanner } from '@tuckbox/mobile/src/device/scanner';
import type { CameraProps, Scanner } from '@tuckbox/mobile/src/ports';
import { prepareZXingModule } from 'barcode-detector';
import * as ExpoCamera from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

import { handset, scans } from './browserPhone';

// By default expo-camera's decoder would come from a CDN.
prepareZXingModule({ overrides: { locateFile: () => reader } });

const webcam = phoneScanner(ExpoCamera);

/** The real adapter where there is a webcam, and always the scans that the panel supplies. */
function Camera(props: CameraProps): ReactNode {
  const [hasWebcam, setHasWebcam] = useState(false);
  useEffect(() => {
    void webcam.requestPermission().then((answer) => setHasWebcam(answer === 'granted'));
  }, []);
  useEffect(() => scans.listen(props.onScan), [props.onScan]);
  return hasWebcam && <webcam.Camera {...props} />;
}

const permission: Scanner['permission'] = async () =>
  handset.getState().cameraDenied ? 'denied' : 'granted';

export const browserScanner: Scanner = { Camera, permission, requestPermission: permission };
