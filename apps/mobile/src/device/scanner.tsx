import { FORMATS } from '@tuckbox/core/barcodes/formats';
import type * as ExpoCamera from 'expo-camera';
import type { ReactNode } from 'react';

import type { CameraProps, Scanner } from '../ports';
import { permissionOf } from './permission';

export function phoneScanner({ Camera: access, CameraView }: typeof ExpoCamera): Scanner {
  function Camera({ formats, onScan, onFail }: CameraProps): ReactNode {
    const types = formats.map((format) => FORMATS[format].scannerNames[0]);
    return (
      <CameraView
        // A change of types takes effect only on a new view.
        key={types.join()}
        style={{ flex: 1 }}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: types as ExpoCamera.BarcodeType[] }}
        onBarcodeScanned={onScan}
        onMountError={onFail}
      />
    );
  }
  return {
    Camera,
    permission: async () => permissionOf(await access.getCameraPermissionsAsync()),
    requestPermission: async () => permissionOf(await access.requestCameraPermissionsAsync()),
  };
}
