import assert from "node:assert/strict";

/**
 * Calls a portal over HTTP as one caller. `send` gives `{status, body, bytes, headers}`.
 * `get`, `post`, `put`, `delete` and `upload` insist on success and give the body.
 */
export function createClient(baseUrl, headersOf = () => ({})) {
  async function send(method, path, body, headers) {
    const isJson =
      body !== undefined && body?.constructor !== FormData && body?.constructor !== URLSearchParams;
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: "manual",
      headers: {
        ...(isJson && { "content-type": "application/json" }),
        ...(await headersOf()),
        ...headers,
      },
      body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get("content-type")?.includes("json");
    const answer = answersJson ? JSON.parse(bytes) : bytes.toString();
    return { status: response.status, headers: response.headers, bytes, body: answer };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    assert.ok(
      answer.status < 400,
      `${method} ${path} gave ${answer.status} ${answer.bytes.subarray(0, 500)}`,
    );
    return answer.body;
  };

  const [get, post, put, remove] = ["GET", "POST", "PUT", "DELETE"].map(succeeding);
  const upload = (bytes, { name = "photo.jpg", kind = "photo" } = {}) =>
    post(`/files?kind=${kind}`, fileForm(bytes, name));
  return { send, get, post, put, delete: remove, upload, headers: headersOf };
}

export function fileForm(bytes, name) {
  const form = new FormData();
  form.append("file", new Blob([bytes]), name);
  return form;
}
