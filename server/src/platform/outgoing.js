const TIMEOUT = 10_000;

/** A request to an address that the operator configured. Throws unless the answer is 2xx. */
export async function callOut(url, { method = "POST", headers, body }) {
  const signal = AbortSignal.timeout(TIMEOUT);
  const response = await fetch(url, { method, headers, body, signal, redirect: "error" });
  const text = await response.text();
  if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}`);
  return text;
}
