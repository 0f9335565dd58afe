// pdf.js expects this from Node 22.
Promise.withResolvers ??= function withResolvers() {
  const parts = {};
  parts.promise = new this((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};
const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");

/** A PDF's text on one line. Indian scripts come out garbled, so judge those from a picture. */
export async function pdfText(bytes) {
  const task = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  const pdf = await task.promise;
  const texts = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    texts.push(...items.map((item) => item.str));
  }
  await task.destroy();
  return texts.join(" ").replace(/\s+/g, " ");
}
