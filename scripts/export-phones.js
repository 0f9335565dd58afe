// Bundles the app for both phones, which catches imports that only a browser accepts.
import { EXPO_ENVIRONMENT, run } from "./run.js";

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const platforms = ["--platform", "ios", "--platform", "android"];
const flags = [...platforms, ...bytecode, ...process.argv.slice(2)];

run("npx", ["expo", "export", "--output-dir", ".expo/phones", ...flags], {
  cwd: "app",
  env: EXPO_ENVIRONMENT,
});
