// Phones make many small reads, and a trip to the database costs more than such a read does.
// So the reads that arise together travel together, on a few connections of their own, where no
// import or report can hold them up.
import { Socket } from "node:net";
import { PreparingClient } from "./preparingClient.js";

const READS_PER_TRIP = 16;

/** Sends statements without waiting for the answers to earlier ones. */
export class PipeliningClient extends PreparingClient {
  #socket;

  constructor(config) {
    const socket = new Socket();
    super({ ...config, pipeline: true, stream: () => socket });
    this.#socket = socket;
  }

  get isPreparing() {
    return true;
  }

  /** Each statement has its own outcome, and one that fails harms no other. */
  sendTogether(statements) {
    this.#socket.cork();
    const answers = statements.map(({ text, values }) => this.query(text, values));
    this.#socket.uncork();
    return answers;
  }
}

async function makeTrip(pool, reads) {
  let client;
  try {
    client = await pool.connect();
  } catch (error) {
    for (const read of reads) read.reject(error);
    return;
  }
  const answers = client.sendTogether(reads);
  reads.forEach(({ resolve, reject }, at) => answers[at].then(resolve, reject));
  const outcomes = await Promise.allSettled(answers);
  // An error may be the connection's last word, so the next trip gets a new one.
  client.release(outcomes.some(({ status }) => status === "rejected"));
}

/**
 * A pool for Kysely, with no transactions. Selects share trips on `quickPool`, which holds
 * `PipeliningClient`s. Anything else could wait for a lock or the disk, and goes to `mainPool`.
 */
export function sharingTrips(quickPool, mainPool) {
  const waiting = [];
  function depart() {
    if (waiting.length > 0) makeTrip(quickPool, waiting.splice(0));
  }
  function query(text, values) {
    if (!text.startsWith("select")) return mainPool.query(text, values);
    if (waiting.length === 0) setImmediate(depart);
    return new Promise((resolve, reject) => {
      // A full trip leaves at once, so that the database works while more requests are read.
      if (waiting.push({ text, values, resolve, reject }) === READS_PER_TRIP) depart();
    });
  }
  const client = { query, release() {} };
  return { connect: async () => client };
}
