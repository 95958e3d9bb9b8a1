import { countCharacters, foldText } from "@unlisted/common";
import type { Sql } from "./database";

const FEW = 300;

type Filters = Record<string, unknown>;

/** The filter for rows whose `search_text` holds what was typed. It reads the list in order until the page is full. */
export function containing(typed = ""): Filters {
    return { "strpos(search_text, ?) > 0": foldText(typed) };
}

/** The same for a list that grows without end, where a rare text would read all of it. `index` names those rows first. */
export async function lookUp(sql: Sql, index: "users" | "contract_search", typed = ""): Promise<Filters> {
    const text = foldText(typed);
    if (countCharacters(text) < 2) return containing(typed);
    const candidates = await sql.rows<{ id: string }>(
        `WITH likely AS MATERIALIZED (
            SELECT id, search_text FROM ${index} WHERE pieces(search_text, 2) || pieces(search_text, 3) @> pieces($1, least(length($1), 3)))
         SELECT id FROM likely WHERE strpos(search_text, $1) > 0 LIMIT ${FEW}`,
        [text],
    );
    return { ...containing(typed), "id = ANY(?)": candidates.length < FEW && candidates.map(row => row.id) };
}
