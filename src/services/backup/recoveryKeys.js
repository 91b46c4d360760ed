// Only a backup made behind the PIN gate of this device may reset its PIN. The file's `deviceId`
// cannot prove that: every device of the workspace knows the id, and anyone can write the format.
// So the device keeps a hash of each such backup's key, which depends on its salt and passphrase.

async function getStorageKey(crypto, key) {
  return `recoveryKey:${await crypto.hashSha256(Array.from(key).join(','))}`;
}

export async function addRecoveryKey({ crypto, keyValueStore }, key) {
  await keyValueStore.setItem(await getStorageKey(crypto, key), 'true');
}

export async function isRecoveryKey({ crypto, keyValueStore }, key) {
  return (await keyValueStore.getItem(await getStorageKey(crypto, key))) === 'true';
}
