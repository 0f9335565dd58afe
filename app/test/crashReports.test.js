import { scrubReport } from "../src/utils/scrubReport";

test("a crash report carries no phone number, request or signed link", () => {
  const report = scrubReport({
    message: "Failed for +91 90000 00001",
    request: { data: { phone: "9000000001" } },
    breadcrumbs: [{ data: { url: "/links/eyJhbGci.eyJmaWxl.c2ln" } }],
    exception: {
      values: [{ type: "Error", value: "GET /pay/eyJhbGci.eyJwYXlt.c2ln for 9000000001" }],
    },
  });
  expect(JSON.parse(JSON.stringify(report))).toEqual({
    message: "Failed for [number]",
    exception: { values: [{ type: "Error", value: "GET /pay/[token] for [number]" }] },
  });
});
