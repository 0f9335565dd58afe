// PDFs have no font fallback, so text is cut into runs by script and each run gets its own font.
import { createRequire } from "node:module";
import { openFont } from "./shaping.js";

const SCRIPTS = "Devanagari Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam".split(
  " ",
);
const RUNS = new RegExp(
  SCRIPTS.map((name) => `(?<${name}>\\p{sc=${name}}[\\p{scx=${name}}\\u200c\\u200d]*)`).join("|"),
  "gu",
);
const WEIGHTS = { regular: "400Regular", bold: "600SemiBold" };

const resolve = createRequire(import.meta.url).resolve;
const parsed = new Map();

/** A parsed font, read once: parsing costs several times more than drawing a page. */
export function fontFor(script, weight) {
  const family = `noto-sans${script && `-${script.toLowerCase()}`}`;
  const name = `NotoSans${script}_${WEIGHTS[weight]}`;
  if (!parsed.has(name)) {
    const path = resolve(`@expo-google-fonts/${family}/${WEIGHTS[weight]}/${name}.ttf`);
    parsed.set(name, openFont(path));
  }
  return { name, font: parsed.get(name) };
}

/** `[{text, script}]`, where the script is empty for Latin and anything else. */
export function scriptRuns(text) {
  const runs = [];
  let position = 0;
  for (const match of text.matchAll(RUNS)) {
    runs.push({ text: text.slice(position, match.index), script: "" });
    runs.push({ text: match[0], script: SCRIPTS.find((name) => match.groups[name]) });
    position = match.index + match[0].length;
  }
  runs.push({ text: text.slice(position), script: "" });
  return runs.filter((run) => run.text);
}
