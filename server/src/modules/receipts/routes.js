import * as z from "zod";
import { dayInIndia, dayLabel } from "@portal/domain/dates";
import { DUE_KINDS } from "@portal/domain/dues";
import { fileUrlOf, id } from "@portal/domain/fields";
import { rupees } from "@portal/domain/money";
import {
  allowIf,
  anyone,
  mayHandle,
  memberOfRecord,
  staffWith,
  unitMember,
} from "#modules/access/service";
import { creditOf } from "#modules/ledger/service";
import { factList, html, page } from "#platform/page";
import { firstOrNotFound } from "#platform/queries";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";

const receiptShape = z.object({
  id: shapes.id,
  paymentId: shapes.id,
  number: shapes.text,
  fileUrl: shapes.text,
  issuedAt: shapes.instant,
  financialYear: shapes.text,
  amount: shapes.paise,
  method: shapes.text,
  receivedOn: shapes.day,
  reversedAt: shapes.instant.nullable(),
  lines: z.array(
    z.object({ dueId: shapes.id.nullable(), label: shapes.text, amount: shapes.paise }),
  ),
});

const receipts = (ctx) =>
  ctx.db
    .selectFrom("receipts")
    .innerJoin("payments", "payments.id", "receipts.paymentId")
    .selectAll("receipts")
    .select(["amount", "method", "receivedOn", "reversedAt"]);

const present = (row) => ({ ...row, lines: row.contents.lines, fileUrl: fileUrlOf(row.fileId) });

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/receipts",
    summary: "List a unit's receipts",
    access: unitMember,
    query: z.object({ kind: z.enum(DUE_KINDS).default("instalment") }),
    response: shapes.listOf(receiptShape, { credit: shapes.paise }),
    async handler({ ctx, booking, query }) {
      allowIf(mayHandle(booking, query.kind));
      const rows = await receipts(ctx)
        .where("receipts.bookingId", "=", booking.bookingId)
        .where("targetType", "=", query.kind)
        .orderBy("issuedAt", "desc")
        .execute();
      return {
        items: rows.map(present),
        credit: await creditOf(ctx, booking.bookingId, query.kind),
      };
    },
  },
  {
    method: "GET",
    url: "/payments/:id/receipt",
    summary: "Read a payment's receipt",
    access: memberOfRecord("payments", (booking, payment) =>
      mayHandle(booking, payment.targetType),
    ),
    response: receiptShape,
    handler: async ({ ctx, record }) =>
      present(await firstOrNotFound(receipts(ctx).where("paymentId", "=", record.id))),
  },
  {
    method: "GET",
    url: "/r/:token",
    summary: "Say whether a receipt stands",
    access: anyone,
    response: "text/html",
    async handler({ ctx, params }) {
      const receipt = await firstOrNotFound(receipts(ctx).where("checkToken", "=", params.token));
      const title = receipt.reversedAt ? "This receipt was reversed" : "This receipt stands";
      const facts = factList({
        Number: receipt.number,
        Date: dayLabel(dayInIndia(receipt.issuedAt)),
        Amount: rupees(receipt.amount, { exact: true }),
      });
      return page(ctx, {
        title,
        body: html`<h1>${title}</h1>
          ${facts}`,
      });
    },
  },
  ...resourceRoutes({
    name: "receipts",
    noun: "receipt",
    read: staffWith("accounts"),
    select: receipts,
    shape: receiptShape.extend({ bookingId: shapes.id }),
    computed: ["fileUrl", "lines"],
    present,
    sort: ["issuedAt", "desc"],
    search: ["number"],
    filters: { bookingId: id, projectId: id },
  }),
];
