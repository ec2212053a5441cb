import { openBackup, type OpenedBackup, readHeader } from '@tuckbox/core/backup/envelope';
import type { ImportCounts, ImportMode } from '@tuckbox/core/backup/import';
import { failingAs, type FaultCode, type Result, settle } from '@tuckbox/core/faults';
import type { PickedFile } from '@tuckbox/core/ports';
import { useEffect, useState } from 'react';

import { useWallet } from '../lock/useWallet';
import { useSession } from '../session/useSession';
import { restore } from './actions';
import { type Job, useJob } from './useJob';

type Step =
  | { readonly name: 'file' }
  | { readonly name: 'passphrase'; readonly file: PickedFile }
  | { readonly name: 'mode'; readonly backup: OpenedBackup }
  | { readonly name: 'done'; readonly counts: ImportCounts };

interface Import {
  readonly step: Step;
  readonly fault: FaultCode | undefined;
  readonly job: Job;
  readonly pick: () => Promise<void>;
  readonly unlock: (file: PickedFile, passphrase: string) => Promise<void>;
  readonly apply: (backup: OpenedBackup, mode: ImportMode) => Promise<void>;
}

export function useImport(): Import {
  const { device, excused } = useWallet();
  const session = useSession();
  const job = useJob();
  const [step, setStep] = useState<Step>({ name: 'file' });
  const [fault, setFault] = useState<FaultCode>();
  useEffect(() => () => void settle(() => device.files.sweepCopies()), [device]);

  function advance(result: Result<Step>): void {
    if (result.ok) setStep(result.value);
    setFault(result.ok ? undefined : result.fault);
  }

  async function chooseFile(): Promise<Step> {
    const file = await failingAs('storage', () => excused(() => device.files.pick()));
    if (!file) return step;
    await readHeader(file);
    return { name: 'passphrase', file };
  }

  const unlock: Import['unlock'] = (file, passphrase) =>
    job
      .start<Step>(async (pace) => {
        const backup = await openBackup(device.crypto, file, passphrase);
        await pace(0);
        // With nothing to merge into or replace, there is nothing to ask.
        if (session.store.getState().entries.length > 0) return { name: 'mode', backup };
        return { name: 'done', counts: await restore(session, backup, 'merge', pace) };
      })
      .then(advance);

  const apply: Import['apply'] = (backup, mode) =>
    job
      .start<Step>(async (pace) => ({
        name: 'done',
        counts: await restore(session, backup, mode, pace),
      }))
      .then(advance);

  return { step, fault, job, pick: () => session.run(chooseFile).then(advance), unlock, apply };
}
