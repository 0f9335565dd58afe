import { randomUUID } from "node:crypto";
import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Problem } from "@portal/domain/problems";

/** Bytes under random keys. A key is written once and never changes. */
export function openFileStore({ folder, log }) {
  const pathOf = (key) => join(folder, key.slice(0, 2), key);
  const remove = (key) => rm(pathOf(key), { force: true });
  const refuse = (err) => {
    log.error({ err }, "File store failed");
    throw new Problem("storage_failed");
  };

  return {
    remove,

    async put(bytes) {
      const key = randomUUID();
      try {
        await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
        await writeFile(pathOf(key), bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        await remove(key).catch(refuse);
        refuse(error);
      }
      return key;
    },

    stream: (key) => open(pathOf(key)).then((file) => file.createReadStream(), refuse),
  };
}
