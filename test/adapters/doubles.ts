/** Doubles of the native modules, with the traps that each has on iOS and on Android. */
import { createFolder } from '../../dev/standins/sqlcipher';

export function secureStoreDouble(os, disk = { availableDiskSpace: 1e9 }) {
  const entries = new Map();
  const phone = { entries, prompts: 0, answer: 'accept', enrolment: 1, level: 3, types: [1] };

  function slotOf(key, { keychainService = 'app' }) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return `${keychainService}/${key}`;
  }
  function prompt() {
    phone.prompts += 1;
    if (phone.answer === 'cancel') {
      throw new Error(`User canceled the ${os === 'ios' ? 'operation.' : 'authentication'}`);
    }
    if (phone.answer === 'fail') {
      throw new Error(os === 'ios' ? 'Authentication failed.' : 'Lockout.');
    }
  }

  const store = {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    async getItemAsync(key, options) {
      const entry = entries.get(slotOf(key, options));
      if (!entry?.requireAuthentication) return entry?.value ?? null;
      if (entry.enrolment !== phone.enrolment) return null;
      prompt();
      return entry.value;
    },
    async setItemAsync(key, value, options) {
      const slot = slotOf(key, options);
      if (value.length > 2048) throw new Error('Value too large');
      if (options.requireAuthentication && (os === 'android' || entries.has(slot))) prompt();
      const lost = os === 'android' && disk.availableDiskSpace === 0;
      entries.set(slot, { ...options, value, lost, enrolment: phone.enrolment });
    },
    deleteItemAsync: async (key, options) => void entries.delete(slotOf(key, options)),
  };

  const hardware = {
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
    SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    supportedAuthenticationTypesAsync: async () => phone.types,
    getEnrolledLevelAsync: async () => phone.level,
    async authenticateAsync({ disableDeviceFallback }) {
      phone.prompts += 1;
      if (phone.answer === 'cancel') return { success: false, error: 'user_cancel' };
      // Unless told not to, iOS falls back to the phone's passcode.
      return { success: phone.answer === 'accept' || !disableDeviceFallback, error: 'lockout' };
    },
  };
  return { phone, store, hardware };
}

/** Files by path. The `SQLite` folder is real SQLCipher's. */
export async function storageDouble() {
  const vaults = await createFolder();
  const files = new Map();
  const pathOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

  class Entry {
    constructor(...parts) {
      this.uri = pathOf(parts);
      this.name = this.uri.split('/').at(-1);
    }
    create({ overwrite }) {
      if (files.has(this.uri) && !overwrite) throw new Error('It already exists');
      files.set(this.uri, Buffer.alloc(0));
    }
    list() {
      const inside = [...files.keys()].filter((path) => path.startsWith(`${this.uri}/`));
      const names = inside.map((path) => path.slice(this.uri.length + 1).split('/')[0]);
      return [...new Set(names)].map((name) => new Entry(this, name));
    }
    delete() {
      const paths = [...files.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
      if (paths.length === 0) throw new Error('It does not exist');
      for (const path of paths) files.delete(path);
      if (this.uri.endsWith('.db')) vaults.remove(this.name);
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    open(mode) {
      const handle = { offset: 0, close: () => undefined };
      const readBytes = (length) =>
        new Uint8Array(files.get(this.uri)).slice(handle.offset, handle.offset + length);
      const writeBytes = (bytes) =>
        files.set(this.uri, Buffer.concat(mode === 'wa' ? [files.get(this.uri), bytes] : [bytes]));
      return Object.assign(handle, { readBytes, writeBytes });
    }
  }

  const connections = new Map();
  const sqlite = {
    async openDatabaseAsync(name, { useNewConnection } = {}) {
      if (useNewConnection || !connections.has(name)) {
        connections.set(name, await vaults.open(name));
      }
      files.set(`documents/SQLite/${name}`, null);
      const { exec, query, close } = connections.get(name);
      return {
        execAsync: exec,
        getAllAsync: (sql, params) => query(sql, ...params),
        closeAsync: close,
      };
    },
  };
  const Paths = {
    document: new Entry('documents'),
    cache: new Entry('cache'),
    availableDiskSpace: 1e9,
  };
  return {
    files,
    sqlite,
    fileSystem: { File: Entry, Directory: Entry, Paths, FileMode: { Append: 'wa' } },
  };
}
