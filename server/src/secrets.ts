import {
    createCipheriv,
    createDecipheriv,
    createHmac,
    createSecretKey,
    hkdfSync,
    randomBytes,
    type KeyObject,
} from "node:crypto";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that SECRET_KEY is used for, each use under a key of its own. */
export class Secrets {
    readonly signingKey: KeyObject;
    private readonly digestKey: KeyObject;
    private readonly sealingKey: KeyObject;

    constructor(secretKey: string) {
        const derive = (use: string): KeyObject =>
            createSecretKey(Buffer.from(hkdfSync("sha256", secretKey, "unlisted", use, 32)));
        this.signingKey = derive("sign");
        this.digestKey = derive("digest");
        this.sealingKey = derive("seal");
    }

    /** Stored with the data, so that a wrong key is noticed before it does harm. */
    get keyCheck(): string {
        return this.digest("key check");
    }

    digest(text: string): string {
        return createHmac("sha256", this.digestKey).update(text).digest("base64url");
    }

    seal(text: string): string {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv("aes-256-gcm", this.sealingKey, nonce);
        return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString("base64");
    }

    unseal(sealed: string): string {
        const bytes = Buffer.from(sealed, "base64");
        const decipher = createDecipheriv("aes-256-gcm", this.sealingKey, bytes.subarray(0, NONCE_BYTES));
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    }
}
