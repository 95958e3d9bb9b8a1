import { Refusal } from "@unlisted/common";
import { program } from "commander";
import { VERSION } from "./paths";
import { SetupError } from "./setup-error";

// Loaded on demand, so that --help does not wait for the server's libraries.
const serving = (): Promise<typeof import("./cli/serve-commands")> => import("./cli/serve-commands");
const accounts = (): Promise<typeof import("./cli/account-commands")> => import("./cli/account-commands");
const data = (): Promise<typeof import("./cli/data-commands")> => import("./cli/data-commands");

program.name("unlisted").description("A market for unlisted shares: negotiation, contract and settlement").version(VERSION);
program.addHelpText(
    "after",
    "\nSettings are environment variables: SETTLEMENT_ACCOUNT, HOST, PORT, DATA_DIR,\nDATABASE_URL, SECRET_KEY and others. See docs/operations.md.",
);

program
    .command("serve")
    .description("serve the API, the socket and the web app")
    .action(async () => (await serving()).serve());
program
    .command("sample")
    .description("serve a fictional market from a folder of its own")
    .action(async () => (await serving()).serveSample());

const operator = program.command("operator").description("add or remove operators");
operator
    .command("add <email>")
    .description("make an operator; the password comes from a prompt or standard input")
    .action(async (email: string) => (await accounts()).addOperator(email));
operator
    .command("remove <email>")
    .description("end an operator's access")
    .action(async (email: string) => (await accounts()).removeOperator(email));
program
    .command("password")
    .description("reset a password")
    .command("reset <email>")
    .description("set anyone's password, and sign them out")
    .action(async (email: string) => (await accounts()).resetPassword(email));

program
    .command("audit")
    .description("check that every share and won is accounted for")
    .action(async () => (await data()).runAudit());
program
    .command("backup <file>")
    .description("save all data to a new file")
    .action(async (file: string) => (await data()).runBackup(file));
program
    .command("restore <file>")
    .description("load a backup into an empty database")
    .action(async (file: string) => (await data()).runRestore(file));

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
    const isForeseen =
        error instanceof SetupError || error instanceof Refusal || error.syscall || error.name === "ExitPromptError";
    console.error(isForeseen ? `unlisted: ${error.message}` : error);
    process.exit(1);
});
