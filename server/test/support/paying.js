import { randomInt } from "node:crypto";
import { RUPEE } from "./maker.js";

export const freshUtr = () => `TESTN${randomInt(1e10, 1e11)}`;

export const orderFor = ({ unit, instalment }, amount = 60_000 * RUPEE) => ({
  unitId: unit.id,
  targetType: "instalment",
  targetId: instalment.id,
  amount,
});

/** A part-paid home whose owner has started to pay the other ₹60,000. */
export async function payingHome({ make, nobody }, options) {
  const home = await make.partPaidHome(options);
  const payment = await home.owner.post("/payments", orderFor(home));
  const claim = { bankReference: freshUtr(), receivedOn: make.day(0) };
  return {
    ...home,
    payment,
    claim,
    report: (changes) =>
      nobody.send("POST", `${payment.handoffUrl}/claim`, { ...claim, ...changes }),
    confirmation: { ...claim, method: "transfer", amount: payment.amount },
    current: () => home.owner.get(`/payments/${payment.id}`),
    summary: async () => (await home.owner.get(`${home.path}/instalments`)).summary,
    receipts: async () => (await home.owner.get(`${home.path}/receipts`)).items,
  };
}
