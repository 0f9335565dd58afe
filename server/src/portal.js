import { join } from "node:path";
import pino from "pino";
import { createClock } from "#platform/clock";
import { createContext } from "#platform/context";
import { openDatabase } from "#platform/database";
import { openFileStore } from "#platform/fileStore";
import { openJobs } from "#platform/jobs";
import { createLive } from "#platform/live";
import { migrate } from "#platform/migrate";
import { fixSetting } from "#platform/settings";
import { createSweeps } from "#platform/sweeps";
import { createTokens, randomToken } from "#platform/tokens";
import { buildApp } from "./app.js";
import { loadModules } from "./modules.js";

async function prepare(db, config) {
  await migrate(db);
  const stamp = await fixSetting({ db }, "mode", config.mode);
  if (stamp !== config.mode) {
    throw new Error(`This is a ${stamp} database, so ${config.mode} mode will not use it`);
  }
  return config.isDemo ? fixSetting({ db }, "demoSecret", randomToken()) : config.secret;
}

/** Opens the database and every part of the platform. Nothing listens or runs until asked. */
export async function openPortal(config, { extraModules, clock = createClock() } = {}) {
  const log = pino({ level: config.logLevel });
  const folder = join(config.dataDir, "database");
  const [database, parts] = await Promise.all([
    openDatabase({ url: config.databaseUrl, folder, log }),
    loadModules(extraModules),
  ]);
  const secret = await prepare(database.db, config).catch(async (error) => {
    await database.close();
    throw error;
  });
  const ctx = createContext({
    config,
    clock,
    log,
    parts,
    db: database.db,
    tokens: createTokens({ secret, clock }),
    store: openFileStore({ folder: join(config.dataDir, "files"), log }),
    live: createLive(),
    jobs: await openJobs({ pool: database.pool, handlers: parts.jobs, log }),
  });
  const sweeps = createSweeps(ctx, parts.sweeps);
  let app;

  return {
    ctx,
    sweeps,

    /** Starts answering requests, and returns the address. */
    async listen() {
      app = await buildApp(ctx);
      config.localUrl = await app.listen({ host: config.host, port: config.port });
      return config.publicUrl ?? config.localUrl;
    },

    startWork() {
      ctx.jobs.start(ctx);
      sweeps.start();
    },

    async close() {
      ctx.live.close();
      await app?.close();
      await sweeps.close();
      await ctx.jobs.close();
      await database.close();
    },
  };
}
