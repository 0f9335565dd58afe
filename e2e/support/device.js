/** Waits until the app has stored the answer from `path` on the device. */
export const untilSaved = (page, path) =>
  page.waitForFunction((wanted) => {
    const { queries = [] } = JSON.parse(sessionStorage.getItem("server-cache"))?.clientState ?? {};
    return queries.some(({ queryKey }) => queryKey[0] === wanted);
  }, path);
