import { HOUR_MS, MINUTE_MS, refuse } from "@unlisted/common";
import { runCommand } from "../database/command";
import type { Handlers } from "../http/handlers";
import { hashPassword, isPassword } from "./passwords";
import { endSession, endSessionsOf, refreshSession, startSession } from "./sessions";
import { Throttle } from "./throttles";
import { changeUser, createUser, type UserRow } from "./users";

export const authRoutes = {
    async "POST /auth/sign-up"({ services, address }, { email, password }) {
        await new Throttle(services, ["sign-up", address], 20, HOUR_MS).spend();
        const passwordHash = await hashPassword(password);
        return startSession(
            services,
            await createUser(services.database, { email, passwordHash, role: "investor" }, services.now()),
        );
    },

    async "POST /auth/sign-in"({ services, address }, { email, password }) {
        const failures = new Throttle(services, ["sign-in", email, address], 10, 5 * MINUTE_MS);
        await failures.refuseIfSpent();
        const user = await services.database.row<UserRow>("SELECT * FROM users WHERE email = $1", [email]);
        if (!(await isPassword(password, user?.passwordHash))) {
            await failures.spend();
            throw refuse(401, "bad_credentials", "The email or the password is wrong", "이메일 또는 비밀번호가 맞지 않습니다");
        }
        // Guesses sent together all pass the first check.
        await failures.refuseIfSpent();
        return startSession(services, user!);
    },

    "POST /auth/refresh": ({ services }, { refreshToken }) => refreshSession(services, refreshToken),
    "POST /auth/sign-out": ({ services }, { refreshToken }) =>
        runCommand(services, command => endSession(command, refreshToken)),

    async "POST /me/password"(command, { currentPassword, newPassword }) {
        const { caller } = command;
        command.services.limits.passwordChanges.spend(caller.id);
        if (!(await isPassword(currentPassword, caller.passwordHash))) {
            throw refuse(
                422,
                "wrong_password",
                "This is not your current password",
                "현재 비밀번호가 맞지 않습니다",
                "currentPassword",
            );
        }
        changeUser(command, caller, { passwordHash: await hashPassword(newPassword) });
        const ended = await endSessionsOf(command.sql, caller.id, command.sessionId);
        command.announce(ended, () => ended);
    },
} satisfies Partial<Handlers>;
