import { callOut } from "./outgoing.js";

const fill = (template, values, encode) =>
  template.replace(/\{\{(\w+)\}\}/g, (whole, name) => encode(values[name] ?? whole));

const insideJsonString = (value) => JSON.stringify(value).slice(1, -1);

/** Sends a sign-in code through the HTTP request that the operator configured. */
export async function sendCodeBySms(ctx, phone, code) {
  const { url, headers, body } = ctx.config.sms;
  const message = `${code} is your sign-in code. It lasts 5 minutes. Do not share it.`;
  const values = { phone, code, message };
  const isJson = new Headers(headers).get("content-type")?.includes("json");
  await callOut(fill(url, values, encodeURIComponent), {
    headers,
    body: fill(body, values, isJson ? insideJsonString : encodeURIComponent),
  });
}
