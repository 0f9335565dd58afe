import assert from "node:assert/strict";
import { test } from "node:test";
import { LAKH, RUPEE } from "#test/maker";
import { pdfText } from "#test/pdfText";
import { portalForTests } from "#test/portal";

const { make, nobody } = await portalForTests();

test("a buyer pays the rest of an instalment and gets the receipt", async () => {
  const { owner, unit, path, instalment } = await make.partPaidHome();
  const order = {
    unitId: unit.id,
    targetType: "instalment",
    targetId: instalment.id,
    amount: 60_000 * RUPEE,
  };
  const payment = await owner.post("/payments", order);
  assert.equal(payment.status, "pending");

  await nobody.post(`/demo/gateway/${payment.id}`, { outcome: "succeeded" });

  const { items, summary } = await owner.get(`${path}/instalments`);
  assert.equal(items[0].status, "paid");
  assert.deepEqual([summary.total, summary.paid, summary.outstanding], [LAKH, LAKH, 0]);
  const receipt = await owner.get(`/payments/${payment.id}/receipt`);
  assert.match(receipt.number, /\/000002$/);
  const text = await pdfText((await owner.send("GET", receipt.fileUrl)).bytes);
  assert.match(text, /₹60,000\.00 Rupees Sixty Thousand Only/);
});
