// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { startPostgres } from "./postgres.js";
import { run } from "./run.js";

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres({ isDurable: false });
process.on("exit", postgres.stop).on("SIGINT", () => process.exit(130));
run(command, args, { env: { TEST_DATABASE_URL: postgres.url } });
