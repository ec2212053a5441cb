/** The pretend phone in this browser tab: what it stores, and what it is doing right now. */
import type { Scan } from '@tuckbox/core/barcodes/scan';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createChannel } from './channel';
import { NEW_HANDSET, type SystemPrompt } from './handset';

export const handset = createStore(persist(() => NEW_HANDSET, { name: 'tuckbox.handset' }));

export const live = createStore(() => ({
  present: true,
  bright: false,
  wakeLocks: 0,
  panelOpen: false,
}));

export const presence = createChannel<boolean>();
export const scans = createChannel<Scan>();

export function setPresent(present: boolean): void {
  live.setState({ present });
  presence.send(present);
}

const PROMPT_MS = 150;

/** As on iOS, the answer arrives before the app is back in front. */
export const systemPrompt: SystemPrompt = async () => {
  setPresent(false);
  await new Promise((answer) => setTimeout(answer, PROMPT_MS));
  setTimeout(() => setPresent(true), PROMPT_MS);
};

const uptimeAtLoad = handset.getState().uptime;

/** Runs only while a page is open, like a phone that is in deep sleep the rest of the time. */
export async function getUptimeAsync(): Promise<number> {
  const uptime = uptimeAtLoad + performance.now();
  handset.setState({ uptime });
  return uptime;
}
