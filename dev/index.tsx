/** The browser entry: the same app, with stand-ins for what a browser lacks. */
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';

import { type BrowserDevice, browserDevice } from './browserDevice';
import { typeDigitsOnPinPad } from './panel/typeDigits';
import { Workbench } from './panel/Workbench';

// One tab at a time holds the lock for its lifetime, as two would overwrite each other's files.
const device = new Promise<BrowserDevice>((resolve) => {
  void navigator.locks.request('tuckbox', () => new Promise(() => resolve(browserDevice())));
});

function Started(): ReactNode {
  return <Workbench device={use(device)} />;
}

typeDigitsOnPinPad();
registerRootComponent(() => (
  <Suspense fallback={<p className="waiting">Tuckbox is open in another tab.</p>}>
    <Started />
  </Suspense>
));
