/** The state of a pretend phone. Stand-ins act on it, and the control panel and tests change it. */
import type { BiometricSensor, Notice, Permission } from '@tuckbox/core/ports';
import type { StoreApi } from 'zustand/vanilla';

export interface HandsetState {
  readonly keychain: Readonly<Record<string, string>>;
  readonly keychainDown: boolean;
  readonly diskFull: boolean;
  readonly rooted: boolean;
  readonly sensor: BiometricSensor;
  readonly biometricAnswer: 'accept' | 'cancel' | 'fail';
  /** Null after the enrolled faces or fingers changed. */
  readonly biometricSecret: string | null;
  readonly notifications: Permission;
  readonly pending: readonly Notice[];
  readonly cameraDenied: boolean;
  readonly galleryDenied: boolean;
  readonly uptime: number;
}

export type Handset = Pick<StoreApi<HandsetState>, 'getState' | 'setState'>;

export const NEW_HANDSET: HandsetState = {
  keychain: {},
  keychainDown: false,
  diskFull: false,
  rooted: false,
  sensor: 'face',
  biometricAnswer: 'accept',
  biometricSecret: null,
  notifications: 'askable',
  pending: [],
  cameraDenied: false,
  galleryDenied: false,
  uptime: 0,
};

/** Shows a system prompt for a moment. Like a real one, it takes the focus from the app. */
export type SystemPrompt = () => Promise<void>;
