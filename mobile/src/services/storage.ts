import * as SecureStore from "expo-secure-store";
import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";

interface Shelf {
    getString: (key: string) => string | undefined;
    set: (key: string, value: string) => void;
}

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Tokens and keys. */
export const vault: Shelf = {
    getString: key => SecureStore.getItem(key, THIS_DEVICE) ?? undefined,
    set: (key, value) => SecureStore.setItem(key, value, THIS_DEVICE),
};

function newStorageKey(): string {
    // An iPhone restored from a backup has these files without their key.
    for (const id of ["cache", "device"]) deleteMMKV(id);
    // 24 bytes make the 32 characters that MMKV takes for AES-256.
    const key = btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))));
    vault.set("storage-key", key);
    return key;
}

const encryptionKey = vault.getString("storage-key") ?? newStorageKey();
const openEncrypted = (id: string): MMKV => createMMKV({ id, encryptionKey, encryptionType: "AES-256" });

/** Copies of server data. */
export const cacheShelf: Shelf & Pick<MMKV, "clearAll"> & { remove: (key: string) => void } = openEncrypted("cache");
/** What exists nowhere else: preferences, drafts and unsent messages. */
export const deviceShelf = openEncrypted("device");
