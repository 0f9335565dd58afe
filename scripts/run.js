import { spawnSync } from "node:child_process";

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in view of the user, and stops the script if it fails. */
export function run(command, args, { cwd, env, stdio = "inherit" } = {}) {
  const options = {
    cwd,
    stdio,
    shell: process.platform === "win32",
    env: { ...process.env, ...env },
  };
  const { status, error } = spawnSync(command, args, options);
  if (status === 0) return;
  console.error(`"${command} ${args.join(" ")}" failed${error ? `: ${error.message}` : ""}`);
  process.exit(status ?? 1);
}
