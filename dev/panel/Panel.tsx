import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { BrowserDevice } from '../browserDevice';
import { handset, live, setPresent } from '../standins/browserPhone';
import { Choice, Section } from './controls';
import { InstallSection } from './InstallSection';
import { ScanSection } from './ScanSection';

export function Panel({ device }: { readonly device: BrowserDevice }): ReactNode {
  const { present, bright, wakeLocks } = useStore(live);
  const pending = useStore(handset, (state) => state.pending);
  return (
    <aside className="panel" aria-label="Control panel">
      <h2>Control panel</h2>
      <p>
        This stands in for the phone. Its keychain is browser storage, so keep real secrets out.
      </p>
      <InstallSection device={device} />
      <Section title="Screen">
        <button onClick={() => setPresent(!present)}>
          {present ? 'Open app switcher' : 'Return to app'}
        </button>
        <span data-testid="screen-state">
          Brightness {bright ? 'full' : 'normal'}, {wakeLocks > 0 ? 'kept awake' : 'may sleep'}
        </span>
      </Section>
      <Section title="Biometrics">
        <Choice
          name="sensor"
          label="Sensor"
          options={['face', 'fingerprint', 'not-enrolled', 'none']}
        />
        <Choice name="biometricAnswer" label="Answer" options={['accept', 'cancel', 'fail']} />
        <button onClick={() => handset.setState({ biometricSecret: null })}>
          Enrol a new face
        </button>
      </Section>
      <ScanSection />
      <Section title="Notifications">
        <Choice
          name="notifications"
          label="Permission"
          options={['askable', 'granted', 'denied']}
        />
        <span>{pending.length} pending</span>
        <ul>
          {[...pending]
            .sort((a, b) => a.at - b.at)
            .map(({ id, at, text }) => (
              <li key={id}>
                <span data-testid="pending">
                  {format(at, 'yyyy-MM-dd HH:mm')} {text}
                </span>
                <button onClick={() => device.notifier.fire(id)}>Fire</button>
              </li>
            ))}
        </ul>
      </Section>
    </aside>
  );
}
