/**
 * The one lock order: idempotency key → user → statement → companies → orders → negotiations → holdings → tallies,
 * by ascending id within each. An order's row also guards its contracts and their money. Text locks only its thread.
 *
 * These are the classes of advisory locks. Companies have one in place of a row lock, because PostgreSQL queues
 * advisory locks fairly: a stream of trades cannot starve a suspension.
 */
export const LOCKS = { migration: 7101, company: 7102, statement: 7103, process: 7104 } as const;

export function companyLock(id: string, mode: "shared" | "exclusive"): string {
    return `pg_advisory_xact_lock${mode === "shared" ? "_shared" : ""}(${LOCKS.company}, uuid_hash(${id}))`;
}
