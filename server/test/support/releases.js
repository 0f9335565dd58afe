import { fileURLToPath } from "node:url";

/** A folder for each release, made by `npm run store:release`. Everything in them is made up. */
export const RELEASES = fileURLToPath(new URL("../fixtures/releases/", import.meta.url));

const FIGURES = {
  instalments: ["id", "amount", "paidAmount", "dueDate", "status"],
  bills: ["id", "amount", "outstanding", "dueDate", "status"],
  payments: ["id", "amount", "status", "method", "receivedOn", "reversedAt", "receiptNumber"],
};

/** The figures that no upgrade may change, as staff read them. */
export async function ledgerOf(staff) {
  const ledger = {};
  for (const [name, fields] of Object.entries(FIGURES)) {
    const { items } = await staff.get(`/staff/${name}?perPage=1000&sort=id&order=asc`);
    ledger[name] = items.map((item) => fields.map((field) => item[field] ?? null));
  }
  return ledger;
}
