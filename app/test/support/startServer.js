const { fork } = require("node:child_process");

module.exports = async () => {
  const server = fork(require.resolve("../../../server/test/support/portalProcess.js"));
  const { portalUrl, makerUrl } = await new Promise((resolve, reject) => {
    server
      .once("message", resolve)
      .once("exit", () => reject(new Error("The server did not start")));
  });
  globalThis.portalProcess = server;
  Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: portalUrl, MAKER_URL: makerUrl });
};
