#!/usr/bin/env node
import { Argument, program } from "commander";

// Each command loads only what it needs.
const run =
  (name) =>
  async (...input) =>
    (await import(`./commands/${name}.js`)).default(...input);

program.name("residential-portal").description("A portal for homebuyers and residents");

program
  .command("demo")
  .description("run with made-up data on an embedded database")
  .action(run("demo"));

program.command("serve").description("run for real, on PostgreSQL").action(run("serve"));

program
  .command("check")
  .description("check a sheet before importing it, and change nothing")
  .addArgument(new Argument("<kind>").choices(["bookings", "payments", "bills", "statement"]))
  .argument("<file>")
  .action(run("check"));

await program.parseAsync().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
