import { dayOf } from '@tuckbox/core/dates';
import { loadRecord } from '@tuckbox/core/keys/record';
import type { ReactNode } from 'react';

import type { BrowserDevice } from '../browserDevice';
import { type Card, manyCards, sampleCards } from '../sample/cards';
import { installVault, uninstall } from '../sample/install';
import { DECOY_PIN, MAIN_PIN } from '../secrets';
import { handset } from '../standins/browserPhone';
import { Section, Switch } from './controls';

/** Does something behind the app's back, then launches it again. */
const thenRelaunch = (task: () => unknown) => (): void => {
  void Promise.resolve(task()).then(() => location.replace('/'));
};

export function InstallSection({ device }: { readonly device: BrowserDevice }): ReactNode {
  const today = dayOf(device.clock.now());
  const install = async (file: File): Promise<void> =>
    installVault(device, JSON.parse(await file.text()) as Card[]);
  const loseFile = async (): Promise<void> =>
    device.databases.remove((await loadRecord(device)).real.file);
  return (
    <>
      <Section title="Installation">
        <p>
          Each of these replaces what the app holds. A loaded vault opens with{' '}
          <code>{MAIN_PIN}</code>, and its decoy with <code>{DECOY_PIN}</code>.
        </p>
        <button onClick={thenRelaunch(() => installVault(device, sampleCards(today)))}>
          Load sample vault
        </button>
        <button onClick={thenRelaunch(() => installVault(device, manyCards(today, 1000)))}>
          Load 1,000 items
        </button>
        <button onClick={thenRelaunch(() => uninstall(device))}>Reinstall</button>
        <label>
          Load cards from JSON
          <input
            type="file"
            accept=".json"
            onChange={({ target: { files } }) => {
              const file = files?.[0];
              if (file) thenRelaunch(() => install(file))();
            }}
          />
        </label>
      </Section>
      <Section title="Faults">
        <Switch name="keychainDown" label="Keychain fails" />
        <Switch name="diskFull" label="Disk full" />
        <Switch name="rooted" label="Rooted, from next launch" />
        <button onClick={thenRelaunch(() => handset.setState({ uptime: 0 }))}>Reboot</button>
        <button onClick={thenRelaunch(() => handset.setState({ keychain: {} }))}>
          Lose the keys
        </button>
        <button onClick={thenRelaunch(loseFile)}>Lose the vault file</button>
      </Section>
    </>
  );
}
