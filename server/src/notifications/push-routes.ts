import { refuse } from "@unlisted/common";
import { Expo } from "expo-server-sdk";
import type { Handlers } from "../http/handlers";

export const pushRoutes = {
    async "PUT /me/push-token"({ sql, sessionId }, { token }) {
        if (!Expo.isExpoPushToken(token))
            throw refuse(422, "bad_push_token", "This is not an Expo push token", "Expo 푸시 토큰이 아닙니다", "token");
        const session = await sql.row<{ userId: string }>("SELECT user_id FROM sessions WHERE id = $1 FOR KEY SHARE", [
            sessionId,
        ]);
        if (!session) return;
        await sql.rows("DELETE FROM push_tokens WHERE session_id = $1", [sessionId]);
        // A phone belongs to whoever signed in last, even if the one before signed out offline.
        await sql.rows(
            "INSERT INTO push_tokens VALUES ($1, $2, $3) ON CONFLICT (token) DO UPDATE SET session_id = $2, user_id = $3",
            [token, sessionId, session.userId],
        );
    },
} satisfies Partial<Handlers>;
