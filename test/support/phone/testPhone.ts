import { hash, randomUUID } from 'node:crypto';
import { createInstanceCoordinator } from '../../../apps/client/src/device/createInstanceCoordinator.ts';
import { createTestFiles } from './testFiles.ts';
import { createTestCompressor, createTestPicker, createTestSharing } from './testMedia.ts';
import { createTestNetwork } from './testNetwork.ts';
import { createTestPush } from './testPush.ts';

/** The real server of this test file. */
export const { server } = globalThis.nodeHost;

const phones = [];

function createStorage(entries) {
  return {
    get: async (key) => entries.get(key),
    listEntries: async (keyPrefix) => [...entries].filter(([key]) => key.startsWith(keyPrefix)),
    write: async (changes) =>
      changes.forEach(([key, value]) => (value === null ? entries.delete(key) : entries.set(key, value))),
  };
}

/** Makes every call of `service` hang once `appProcess` has been killed, as if its code had stopped running. */
function bindToProcess(service, appProcess) {
  const hang = () => new Promise(() => {});
  return new Proxy(service, {
    get(target, name) {
      if (typeof target[name] !== 'function') {
        return target[name];
      }
      return (...args) => {
        const result = appProcess.isRunning ? target[name](...args) : hang();
        return typeof result?.then === 'function'
          ? result.finally(() => (appProcess.isRunning ? undefined : hang()))
          : result;
      };
    },
  });
}

/** Stands in for a phone's hardware. What it stores survives `killApp`. */
export function createTestPhone() {
  const network = createTestNetwork();
  const files = createTestFiles(network);
  const picker = createTestPicker(files);
  const storageEntries = new Map();
  const keychainEntries = new Map();
  const killListeners = [];
  let appProcess = { isRunning: false };

  const phone = {
    network,
    storageEntries,
    storage: createStorage(storageEntries),
    files,
    picker,
    compressor: createTestCompressor(files, picker),
    sharing: createTestSharing(network),
    push: createTestPush(),
    toasts: [],
    isKeychainLocked: false,
    clockSkewMs: 0,

    onKill: (listener) => killListeners.push(listener),

    killApp() {
      killListeners.splice(0).forEach((listener) => listener());
      appProcess.isRunning = false;
      network.closeConnections();
    },

    /** The device services of a new app process. */
    createDevice() {
      phone.killApp();
      appProcess = { isRunning: true };
      return {
        apiUrl: server.url,
        name: 'Test phone',
        createId: randomUUID,
        hashText: async (text) => hash('sha256', text),
        getTime: () => server.clock.now() + phone.clockSkewMs,
        instances: createInstanceCoordinator(),
        feedback: { showToast: (message) => phone.toasts.push(message), playHaptic() {} },
        network: bindToProcess(network, appProcess),
        storage: bindToProcess(phone.storage, appProcess),
        files: bindToProcess(phone.files, appProcess),
        images: { clear: async () => {} },
        picker: bindToProcess(picker, appProcess),
        compressor: bindToProcess(phone.compressor, appProcess),
        sharing: bindToProcess(phone.sharing, appProcess),
        push: bindToProcess(phone.push, appProcess),
        credentials: bindToProcess(credentials, appProcess),
      };
    },
  };

  const credentials = {
    refreshTransport: 'body',
    async getRefreshToken(userId) {
      if (phone.isKeychainLocked) {
        throw new Error('the keychain is locked');
      }
      return keychainEntries.get(userId) ?? null;
    },
    setRefreshToken: async (userId, refreshToken) => void keychainEntries.set(userId, refreshToken),
  };

  phones.push(phone);
  return phone;
}

export function powerOffPhones() {
  phones.splice(0).forEach((phone) => phone.killApp());
}
