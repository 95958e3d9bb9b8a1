import { createMMKV } from "react-native-mmkv";

/** Per tab, so that each tab can be a different person and closing it leaves none of their trading behind. */
export const vault = {
    getString: (key: string): string | undefined => sessionStorage.getItem(key) ?? undefined,
    set: (key: string, value: string): void => sessionStorage.setItem(key, value),
};

const PREFIX = "cache:";

export const cacheShelf = {
    getString: (key: string): string | undefined => vault.getString(PREFIX + key),
    set: (key: string, value: string): void => vault.set(PREFIX + key, value),
    remove: (key: string): void => sessionStorage.removeItem(PREFIX + key),
    getAllKeys: (): string[] =>
        Object.keys(sessionStorage).flatMap(key => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [])),
    clearAll: (): void => cacheShelf.getAllKeys().forEach(cacheShelf.remove),
};

export const deviceShelf = createMMKV({ id: "device" });
