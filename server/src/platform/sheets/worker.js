import { answerTasks, asBuffer } from "../thread.js";
import { readTable } from "./table.js";

// The main thread unpacks one batch at a time, and answers requests in between.
const BATCH = 250;

answerTasks(async ({ bytes, kindUrl, ...options }) => {
  const { default: kind } = await import(kindUrl);
  const { records, ...reading } = await readTable(asBuffer(bytes), kind, options);
  const batches = [];
  for (let start = 0; start < records.length; start += BATCH) {
    batches.push(JSON.stringify(records.slice(start, start + BATCH)));
  }
  return { ...reading, batches };
});
