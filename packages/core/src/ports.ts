/** What the rules need from a device. An entry point supplies each of these. */

export type Unsubscribe = () => void;

export interface Keystore {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export type BiometricSensor = 'none' | 'not-enrolled' | 'face' | 'fingerprint';

/** One secret behind the biometric prompt. A refused prompt rejects with a `biometrics-*` Fault. */
export interface Biometrics {
  sensor(): Promise<BiometricSensor>;
  store(secret: string, prompt: string): Promise<void>;
  /** Null once the enrolled faces or fingers have changed. */
  read(prompt: string): Promise<string | null>;
  remove(): Promise<void>;
}

export type SqlValue = string | number | Uint8Array | null;

export interface Sql {
  /** Runs statements that take no parameters and return no rows. */
  exec(statements: string): Promise<void>;
  query<Row>(statement: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  close(): Promise<void>;
}

/** The folder of SQLCipher files. */
export interface Databases {
  /** Every file name in the folder, journals included. */
  list(): Promise<string[]>;
  /** A new, unkeyed connection. Creates the file if it is missing. */
  open(name: string): Promise<Database>;
  remove(name: string): Promise<void>;
}

export interface Crypto {
  random(length: number): Uint8Array;
  /** PBKDF2-HMAC-SHA256, giving 32 bytes. */
  pbkdf2(secret: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
}

/** Each reading is in milliseconds. */
export interface Clock {
  /** Wall time, which the owner of the phone can set. */
  now(): number;
  /** Never goes back while the app runs. */
  monotonic(): number;
  /** Survives app restarts, and starts from zero at a reboot. */
  uptime(): Promise<number>;
}

/** `askable` is not granted, but the system would still show its prompt. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Permissioned {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

export interface Notice {
  readonly id: string;
  readonly at: number;
  readonly text: string;
}

export interface Notifier extends Permissioned {
  pendingIds(): Promise<string[]>;
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
}

/** Whether the app is in front and has the focus. */
export interface Presence {
  onChange(listener: (present: boolean) => void): Unsubscribe;
}

export interface Screen {
  brighten(): Promise<void>;
  /** Does nothing unless the screen was brightened. */
  restoreBrightness(): Promise<void>;
  keepAwake(): Unsubscribe;
  /** Called at launch and on every return to the app. */
  blockCapture(): Promise<void>;
}

export interface ByteSource {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  write(bytes: Uint8Array): void;
}

export interface OutgoingFile extends ByteSink {
  /** Resolves when the share sheet closes, whether or not the file went anywhere. */
  share(): Promise<void>;
  discard(): void;
}

export interface PickedFile extends ByteSource {
  readonly name: string;
}

export interface Files {
  create(name: string): OutgoingFile;
  pick(): Promise<PickedFile | null>;
  /** Deletes the copies that the camera, the pickers and the image editor leave behind. */
  sweepCopies(): void;
  /** Deletes shared backups. Only at launch, as another app may still be reading the last one. */
  sweepShared(): void;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto extends Size {
  readonly uri: string;
}

export interface PhotoPicker {
  /** Null when cancelled. Rejects with the Fault `photo-denied` when access is refused. */
  pick(source: PhotoSource): Promise<PickedPhoto | null>;
  /** The area, scaled to the size, as a base64 JPEG with no metadata. */
  encode(photo: PickedPhoto, area: Rect, size: Size): Promise<string>;
}

/** Unencrypted interface state. */
export interface Flags {
  get(name: string): string | undefined;
  set(name: string, value: string): void;
  clear(): void;
}

export interface System {
  isRooted(): boolean;
  openSettings(): Promise<void>;
  /** Takes the system's Back press away from navigation, until unsubscribed. */
  onBack(listener: () => void): Unsubscribe;
}

export interface Ports {
  readonly keystore: Keystore;
  readonly biometrics: Biometrics;
  readonly databases: Databases;
  readonly crypto: Crypto;
  readonly clock: Clock;
  readonly notifier: Notifier;
  readonly presence: Presence;
  readonly screen: Screen;
  readonly files: Files;
  readonly photos: PhotoPicker;
  readonly flags: Flags;
  readonly system: System;
}
