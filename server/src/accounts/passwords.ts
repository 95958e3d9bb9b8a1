import { hash, verify } from "@node-rs/argon2";

// Hangul arrives composed from some keyboards and decomposed from others.
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize());
}

/** Takes as long without an account as with one, so timing does not reveal who has signed up. */
export async function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
    if (passwordHash) return verify(passwordHash, password.normalize());
    await hashPassword(password);
    return false;
}
