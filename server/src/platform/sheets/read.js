// Files are read in a worker thread, one at a time, so that no file can stall or crash the server.
import { setImmediate } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import { SECOND } from "@portal/domain/dates";
import { SHEET_LIMITS } from "@portal/domain/imports";
import { Problem } from "@portal/domain/problems";
import { megabytes } from "@portal/domain/uploads";

const WORKER = new URL("./worker.js", import.meta.url);
const ALLOWANCE = { heapMegabytes: 1024, milliseconds: 60 * SECOND };
const MOST_WAITING = 8;

let queue = Promise.resolve();
let waiting = 0;

const tooHeavy = () =>
  new Problem("too_large", "This file is too heavy to read. Save it as CSV, or split it");

export function refuseIfTooLarge(size) {
  if (size <= SHEET_LIMITS.bytes) return;
  throw new Problem("too_large", `This file is over ${megabytes(SHEET_LIMITS.bytes)}`);
}

function runWorker(workerData, { heapMegabytes, milliseconds }) {
  const resourceLimits = { maxOldGenerationSizeMb: heapMegabytes };
  const worker = new Worker(WORKER, { workerData, resourceLimits, execArgv: [] });
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(tooHeavy()), milliseconds);
    worker.once("message", resolve);
    worker.once("error", (error) =>
      reject(error.code === "ERR_WORKER_OUT_OF_MEMORY" ? tooHeavy() : error),
    );
  }).finally(() => (clearTimeout(timer), worker.terminate()));
}

/**
 * Reads CSV, TSV, .xls or .xlsx bytes as the kind that the module at `kindUrl` describes (see
 * table.js). Gives `{layout, heading, records, problems, notes, problemCount, noteCount}`, or
 * throws a Problem when the file cannot be opened at all.
 */
export async function readSheet(bytes, { kindUrl, choices = {}, today, allowance }) {
  refuseIfTooLarge(bytes.length);
  if (waiting >= MOST_WAITING) {
    throw new Problem("too_many", "Other files are being read. Try again in a minute");
  }
  const task = { bytes, kindUrl: String(kindUrl), choices, today };
  waiting += 1;
  const turn = queue.then(() => runWorker(task, { ...ALLOWANCE, ...allowance }));
  queue = turn.catch(() => {}).then(() => void (waiting -= 1));

  const { refusal, batches, ...reading } = await turn;
  if (refusal) throw new Problem(refusal.code, refusal.message);
  const records = [];
  for (const batch of batches) {
    records.push(...JSON.parse(batch));
    await setImmediate();
  }
  return { ...reading, records };
}
