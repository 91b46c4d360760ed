// Only a backup made behind the PIN gate of this device may reset its PIN. The file's `deviceId`
// cannot prove that: every device of the workspace knows the id, and anyone can write the format.
// So the device keeps a hash of each such backup's key, which depends on its salt and passphrase.

const STORAGE_KEY = 'recoveryKeyHashes';

function hashKey(crypto, key) {
  return crypto.hashSha256(Array.from(key).join(','));
}

async function readKeyHashes(keyValueStore) {
  return JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? [];
}

export async function addRecoveryKey({ crypto, keyValueStore }, key) {
  const keyHashes = [...(await readKeyHashes(keyValueStore)), await hashKey(crypto, key)];
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(keyHashes));
}

export async function isRecoveryKey({ crypto, keyValueStore }, key) {
  return (await readKeyHashes(keyValueStore)).includes(await hashKey(crypto, key));
}

export function clearRecoveryKeys({ keyValueStore }) {
  return keyValueStore.removeItem(STORAGE_KEY);
}
