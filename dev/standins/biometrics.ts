import { Fault } from '@tuckbox/core/faults';
import type { Biometrics } from '@tuckbox/core/ports';

import type { Handset, SystemPrompt } from './handset';

export function standInBiometrics(handset: Handset, prompt: SystemPrompt): Biometrics {
  async function authenticate(): Promise<void> {
    await prompt();
    const { biometricAnswer } = handset.getState();
    if (biometricAnswer === 'cancel') throw new Fault('biometrics-cancelled');
    if (biometricAnswer === 'fail') throw new Fault('biometrics-failed');
  }
  return {
    sensor: async () => handset.getState().sensor,
    async store(secret) {
      await authenticate();
      handset.setState({ biometricSecret: secret });
    },
    async read() {
      const { biometricSecret } = handset.getState();
      if (biometricSecret !== null) await authenticate();
      return biometricSecret;
    },
    remove: async () => handset.setState({ biometricSecret: null }),
  };
}
