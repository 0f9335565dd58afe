import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const FOLDER = new URL("../src/modules/", import.meta.url);

function modulesUsedBy(name) {
  const files = readdirSync(new URL(name, FOLDER), { recursive: true }).filter((file) =>
    file.endsWith(".js"),
  );
  const code = files
    .map((file) => readFileSync(new URL(`${name}/${file}`, FOLDER), "utf8"))
    .join("");
  return new Set([...code.matchAll(/"#modules\/(\w+)/g)].map(([, used]) => used));
}

test("no module depends on itself through others", () => {
  const uses = new Map(readdirSync(FOLDER).map((name) => [name, modulesUsedBy(name)]));
  const cleared = new Set();
  function visit(name, path) {
    assert.ok(!path.includes(name), [...path, name].join(" → "));
    if (!cleared.has(name)) uses.get(name).forEach((used) => visit(used, [...path, name]));
    cleared.add(name);
  }
  for (const name of uses.keys()) visit(name, []);
});
