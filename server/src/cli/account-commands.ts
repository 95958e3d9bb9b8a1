import { fields, Refusal, toInstant, type FieldReader } from "@unlisted/common";
import { createInterface } from "node:readline";
import { hashPassword } from "../accounts/passwords";
import { endSessionsOf } from "../accounts/sessions";
import { createUser } from "../accounts/users";
import { Relay } from "../realtime/relay";
import { SetupError } from "../setup-error";
import { withStore } from "./with-store";

function read(reader: FieldReader<string>, typed: string, label: string): string {
    const value = reader(typed);
    if (value instanceof Refusal) throw new SetupError(`${label}: ${value.message}`);
    return value;
}

async function typePassword(): Promise<string> {
    if (process.stdin.isTTY) return (await import("@inquirer/password")).default({ message: "Password", mask: true });
    for await (const line of createInterface(process.stdin)) return line;
    return "";
}

async function askForPasswordHash(): Promise<string> {
    return hashPassword(read(fields.newPassword, await typePassword().finally(() => process.stdin.destroy()), "Password"));
}

/** Replaces or removes a password, and ends the account's sign-ins on every running process. */
function setPasswordHash(email: string, passwordHash: string | null, roles: string[]): Promise<void> {
    return withStore(async ({ database }, settings, log) => {
        const notices = await database.transaction(async sql => {
            const user = await sql.row<{ id: string }>(
                "UPDATE users SET password_hash = $2 WHERE email = $1 AND role = ANY($3) AND password_hash IS NOT NULL RETURNING id",
                [email, passwordHash, roles],
            );
            if (!user) throw new SetupError(`No ${roles.join(" or ")} has the email ${email}`);
            return endSessionsOf(sql, user.id);
        });
        if (!settings.DATABASE_URL) return;
        const relay = new Relay(settings.DATABASE_URL, log, () => undefined);
        await relay.connect();
        relay.send(notices);
        await relay.stop();
    });
}

export async function addOperator(typedEmail: string): Promise<void> {
    const [email, passwordHash] = [read(fields.email, typedEmail, "Email"), await askForPasswordHash()];
    await withStore(async ({ database }) => {
        const reinstated = await database.row(
            "UPDATE users SET password_hash = $2 WHERE email = $1 AND password_hash IS NULL RETURNING id",
            [email, passwordHash],
        );
        if (!reinstated) await createUser(database, { email, passwordHash, role: "operator" }, toInstant(Date.now()));
    });
    console.log(`${email} is now an operator`);
}

export async function removeOperator(email: string): Promise<void> {
    await setPasswordHash(read(fields.email, email, "Email"), null, ["operator"]);
    console.log(`${email} is signed out, and can no longer sign in`);
}

export async function resetPassword(email: string): Promise<void> {
    await setPasswordHash(read(fields.email, email, "Email"), await askForPasswordHash(), ["investor", "operator"]);
    console.log(`${email} has a new password, and is signed out everywhere`);
}
