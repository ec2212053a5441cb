import { blankForm } from '@tuckbox/core/editor/form';
import { readItem } from '@tuckbox/core/editor/read';
import { openVault } from '@tuckbox/core/keys/files';
import { setUp } from '@tuckbox/core/keys/install';
import { setDecoyPin } from '@tuckbox/core/keys/pins';
import type { KeyPorts } from '@tuckbox/core/keys/record';
import { tryPin } from '@tuckbox/core/keys/unlock';
import { randomId } from '@tuckbox/core/random';
import { putItem } from '@tuckbox/core/storage/rows';
import type { Access } from '@tuckbox/core/storage/vault';
import { nextCardColor } from '@tuckbox/mobile/src/theme/cardColors';

import { DECOY_PIN, MAIN_PIN } from '../secrets';
import { type Card, DECOY_CARDS } from './cards';

async function fill(ports: KeyPorts, access: Access, cards: readonly Card[]): Promise<void> {
  const vault = await openVault(ports, access);
  await vault.write(async (sql) => {
    for (const [index, card] of cards.entries()) {
      const form = { ...blankForm(nextCardColor(index)), ...card };
      await putItem(sql, readItem(form, randomId(ports.crypto), null, ports.clock.now()));
    }
  });
  await vault.close();
}

/** As on iOS, uninstalling takes the files and leaves the keychain. */
export async function uninstall({ databases }: KeyPorts): Promise<void> {
  for (const file of await databases.list()) await databases.remove(file);
}

/** Replaces whatever is installed with a vault of these cards, and a decoy. */
export async function installVault(ports: KeyPorts, cards: readonly Card[]): Promise<void> {
  await uninstall(ports);
  const access = await setUp(ports, MAIN_PIN);
  await fill(ports, access, cards);
  await setDecoyPin(ports, access, DECOY_PIN);
  await fill(ports, await tryPin(ports, DECOY_PIN), DECOY_CARDS);
}
