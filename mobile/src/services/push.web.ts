// Expo's push service reaches phones only.
export function listenForPushes(): void {}

export function registerForPushes(): Promise<"unavailable"> {
    return Promise.resolve("unavailable");
}
