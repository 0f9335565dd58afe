// A fontkit font that many documents can share.
import { readFileSync } from "node:fs";
import { create } from "fontkit";

const WORDS_REMEMBERED = 2000;

// fontkit fails on the empty anchors that Noto's Gurmukhi, Gujarati, Telugu and Malayalam have for
// some marks above a letter. Those marks then keep the place that the font draws them in.
function shape(font, word) {
  try {
    return font.layout(word);
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    return font.layout(word, { abvm: false });
  }
}

export function openFont(path) {
  const bytes = readFileSync(path);
  // A glyph stands for the characters that it was first asked for with, and embedding asks with
  // none. So words are shaped in a copy of their own, which has met every character beforehand.
  const [font, shaper] = [create(bytes), create(bytes)];
  for (const codePoint of shaper.characterSet) shaper.glyphForCodePoint(codePoint);

  // Shaping is half the cost of a page, and pdfkit remembers words for one document only.
  const runs = new Map();
  font.layout = (word) => {
    if (runs.size >= WORDS_REMEMBERED) runs.clear();
    if (!runs.has(word)) runs.set(word, shape(shaper, word));
    const run = runs.get(word);
    // pdfkit scales the positions in place.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.assign(Object.create(Object.getPrototypeOf(run)), run, { positions });
  };
  return font;
}
