import { MINUTE_MS } from "@unlisted/common";
import { jwtVerify, SignJWT } from "jose";
import { randomUUID } from "node:crypto";
import type { Services } from "../services";

const LIFETIME_MS = 15 * MINUTE_MS;

/** What an access token says. Role and verification are never in it: they are read from the database. */
export interface Pass {
    userId: string;
    sessionId: string;
    expiresAt: number;
}

export function signAccessToken(
    { secrets, now }: Pick<Services, "secrets" | "now">,
    userId: string,
    sessionId: string,
): Promise<string> {
    const exp = Math.floor((Date.parse(now()) + LIFETIME_MS) / 1000);
    return new SignJWT({ sub: userId, sid: sessionId, jti: randomUUID(), exp })
        .setProtectedHeader({ alg: "HS256" })
        .sign(secrets.signingKey);
}

export async function readAccessToken({ secrets, now }: Services, token: string): Promise<Pass> {
    const { payload } = await jwtVerify<{ sid: string }>(token, secrets.signingKey, {
        algorithms: ["HS256"],
        currentDate: new Date(now()),
    });
    return { userId: payload.sub!, sessionId: payload.sid, expiresAt: payload.exp! * 1000 };
}
