import { parentPort, workerData } from "node:worker_threads";
import { Problem } from "@portal/domain/problems";
import { readTable } from "./table.js";

// The main thread unpacks one batch at a time, and answers requests in between.
const BATCH = 250;

const { bytes, kindUrl, ...options } = workerData;
try {
  const { default: kind } = await import(kindUrl);
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { records, ...reading } = await readTable(content, kind, options);
  const batches = [];
  for (let start = 0; start < records.length; start += BATCH) {
    batches.push(JSON.stringify(records.slice(start, start + BATCH)));
  }
  parentPort.postMessage({ ...reading, batches });
} catch (error) {
  if (!(error instanceof Problem)) throw error;
  parentPort.postMessage({ refusal: error.toJSON() });
}
