const { once } = require("node:events");

module.exports = async () => {
  globalThis.portalProcess.disconnect();
  await once(globalThis.portalProcess, "exit");
};
