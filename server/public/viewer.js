// Android's WebView cannot show a PDF, so we draw it with our own copy of pdf.js.
import { getDocument, GlobalWorkerOptions } from "./pdfjs/legacy/build/pdf.min.mjs";

GlobalWorkerOptions.workerSrc = "/assets/pdfjs/legacy/build/pdf.worker.min.mjs";

async function drawPages(holder) {
  const pdf = await getDocument({ url: holder.dataset.source }).promise;
  holder.replaceChildren();
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement("canvas"), {
      width: viewport.width,
      height: viewport.height,
      role: "img",
      ariaLabel: `Page ${number} of ${pdf.numPages}`,
    });
    await page.render({ canvas, viewport }).promise;
    holder.append(canvas);
  }
}

const holder = document.querySelector("#pages");
if (holder)
  drawPages(holder).catch(() => (holder.textContent = "This document could not be shown."));
