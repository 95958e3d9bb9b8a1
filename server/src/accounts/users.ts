import { foldText, refuse, type BankAccount, type Instant, type Refusal, type User } from "@unlisted/common";
import type { Command } from "../database/command";
import type { Sql } from "../database/database";
import { newId } from "../database/ids";
import { changeable } from "../database/tables";
import { found } from "../http/problems";
import { tell } from "../realtime/notices";

export interface UserRow extends Omit<User, "authSubject"> {
    passwordHash: string | null;
    bankAccountSealed: string | null;
    securitiesAccountSealed: string | null;
    searchText: string;
}

const users = changeable<UserRow>("users", [
    "passwordHash",
    "legalName",
    "birthDate",
    "bankName",
    "bankAccountMasked",
    "bankAccountSealed",
    "securitiesAccountSealed",
    "verification",
    "rejectionReason",
    "language",
    "mutedTopics",
    "searchText",
    "revision",
]);

export function userView(row: UserRow): User {
    const { id, email, role, legalName, birthDate, bankName, bankAccountMasked } = row;
    const { verification, rejectionReason, language, mutedTopics, createdAt, revision } = row;
    const identity = { id, authSubject: id, email, role, legalName, birthDate, bankName, bankAccountMasked };
    return { ...identity, verification, rejectionReason, language, mutedTopics, createdAt, revision };
}

export function initialsOf({ legalName }: Pick<UserRow, "legalName">): string {
    const [first = ""] = (legalName ?? "").normalize().trim().toUpperCase();
    return `${first}**`;
}

export async function createUser(
    sql: Sql,
    user: Pick<UserRow, "email" | "passwordHash" | "role">,
    now: Instant,
): Promise<UserRow> {
    const created = await sql.row<UserRow>(
        `INSERT INTO users (id, email, password_hash, role, search_text, created_at) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (email) DO NOTHING RETURNING *`,
        [newId(), user.email, user.passwordHash, user.role, foldText(user.email), now],
    );
    if (!created)
        throw refuse(409, "email_taken", "An account with this email already exists", "이미 가입된 이메일입니다", "email");
    return created;
}

export function changeUser(command: Command, user: UserRow, changes: Partial<UserRow>): User {
    command.update(users, user, {
        ...changes,
        searchText: foldText(`${user.email}|${changes.legalName ?? user.legalName ?? ""}`),
    });
    command.announce(user, () => [tell([user.id], "user.updated", userView(user)), { kind: "queue" }]);
    return userView(user);
}

export async function findInvestor(sql: Sql, id: string, lock: "FOR NO KEY UPDATE" | "" = ""): Promise<UserRow> {
    return found(await sql.row<UserRow>(`SELECT * FROM users WHERE id = $1 AND role = 'investor' ${lock}`, [id]));
}

export const noDetails = (): Refusal =>
    refuse(409, "no_details", "This investor has not submitted their details", "투자자가 아직 정보를 제출하지 않았습니다");

/** Takes a command, because only writes reach the operators' log. */
export async function revealAccount({ sql, services }: Command, investorId: string): Promise<BankAccount> {
    const { bankName, bankAccountSealed, verification } = await findInvestor(sql, investorId);
    if (!bankName || !bankAccountSealed) throw noDetails();
    return { bankName, bankAccount: services.secrets.unseal(bankAccountSealed), verification };
}
