import * as SecureStore from "expo-secure-store";
import { createMMKV, type MMKV } from "react-native-mmkv";

export interface Shelf {
    getString: (key: string) => string | undefined;
    set: (key: string, value: string) => void;
}

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Tokens and keys. */
export const vault: Shelf = {
    getString: key => SecureStore.getItem(key, THIS_DEVICE) ?? undefined,
    set: (key, value) => SecureStore.setItem(key, value, THIS_DEVICE),
};

function openEncrypted(id: string): MMKV {
    // 24 bytes make the 32 characters that MMKV takes for AES-256.
    if (!vault.getString("storage-key"))
        vault.set("storage-key", btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24)))));
    return createMMKV({ id, encryptionKey: vault.getString("storage-key"), encryptionType: "AES-256" });
}

/** Copies of server data. */
export const cacheShelf: Shelf & Pick<MMKV, "getAllKeys" | "clearAll"> & { remove: (key: string) => void } =
    openEncrypted("cache");
/** What exists nowhere else: preferences, drafts and unsent messages. */
export const deviceShelf = openEncrypted("device");
