// A throwaway S3-compatible store: SeaweedFS on loopback, with its telemetry off.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { Client } from "minio";
import { freePort } from "../../../scripts/freePort.js";

const [accessKey, secretKey, bucket] = ["made-up-key", "made-up-secret", "portal-files"];
// For this long a new master may take a write or hold it, so no single write shows it to be ready.
const WARMING_UP = 15_000;

/** The `SEAWEEDFS` setting, or `weed` on the PATH. */
export const seaweedPath =
  process.env.SEAWEEDFS ??
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, "weed"))
    .find(existsSync);

export async function startSeaweed() {
  const dir = await mkdtemp(join(tmpdir(), "portal-seaweed-"));
  const identities = [
    { name: "portal", credentials: [{ accessKey, secretKey }], actions: ["Admin"] },
  ];
  await writeFile(join(dir, "s3.json"), JSON.stringify({ identities }));
  const flags = {
    dir,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 16,
    "volume.max": 32,
    "volume.minFreeSpace": "0",
    "filer.localSocket": join(dir, "filer.sock"),
    s3: true,
    "s3.config": join(dir, "s3.json"),
    "s3.localSocket": join(dir, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  for (const part of ["master", "volume", "filer", "s3"]) {
    for (const name of ["port", "port.grpc"]) flags[`${part}.${name}`] = await freePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(seaweedPath, ["server", ...args], { cwd: dir, stdio: "ignore" });
  const exited = once(server, "exit").then(() => rm(dir, { recursive: true }));
  const stop = () => (server.kill("SIGKILL"), exited);
  process.on("exit", stop);

  const port = flags["s3.port"];
  const client = new Client({ endPoint: "127.0.0.1", port, useSSL: false, accessKey, secretKey });
  for (let triesLeft = 200; ; triesLeft--) {
    const failure = await client.makeBucket(bucket).then(
      () => null,
      (error) => error,
    );
    if (!failure) break;
    if (triesLeft === 0) await stop().then(() => Promise.reject(failure));
    await pause(250);
  }
  await pause(WARMING_UP);
  await client.putObject(bucket, "first", "This makes the volumes");
  const settings = {
    S3_URL: `http://127.0.0.1:${port}`,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  };
  return { settings, stop };
}
