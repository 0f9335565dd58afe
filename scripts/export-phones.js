// Bundles the app for both phones, which catches imports that only a browser accepts.
import { EXPO_ENVIRONMENT, run } from "./run.js";

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const platforms = ["--platform", "ios", "--platform", "android"];

run("npx", ["expo", "export", ...platforms, "--output-dir", ".expo/phones", ...bytecode], {
  cwd: "app",
  env: EXPO_ENVIRONMENT,
});
