import { HttpError } from "react-admin";

let csrfToken;

export const rememberCsrfToken = (token) => (csrfToken = token);

export function queryString(params) {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, one]),
  );
  return new URLSearchParams(pairs.filter(([, value]) => String(value ?? "").trim() !== ""));
}

/** A refusal carries `body.errors`, which forms show beside their fields. */
export async function callApi(method, url, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { "x-csrf-token": csrfToken, ...(isJson && { "content-type": "application/json" }) },
    body: isJson ? JSON.stringify(body) : body,
  }).catch(() => {
    throw new HttpError("The server could not be reached. Check your connection and try again", 0);
  });
  const answer = await response
    .json()
    .catch(() => ({ message: "The server did not answer as it should" }));
  if (response.ok) return answer;
  const errors = answer.fields && { ...answer.fields, root: { serverError: answer.message } };
  throw new HttpError(answer.message, response.status, { ...answer, errors });
}

export function uploadTo(url, file) {
  const form = new FormData();
  form.append("file", file);
  return callApi("POST", url, form);
}
