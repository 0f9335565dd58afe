import * as z from "zod";
import { fileUrlOf } from "@portal/domain/fields";
import { unitOwner } from "#modules/access/service";
import { groupBy, isAmong } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { missingPapersSql } from "./expected.js";
import { documentShape, documentsOf, receiptsAsDocuments } from "./service.js";

export const versionShape = z.object({
  fileUrl: shapes.text,
  uploadedAt: shapes.instant,
  replacedAt: shapes.instant,
});

const listedShape = documentShape.extend({
  earlierVersions: z.array(versionShape),
  paymentId: shapes.id.optional(),
  amount: shapes.paise.optional(),
  reversedAt: shapes.instant.nullish(),
});

async function withVersions(ctx, documents) {
  const rows = await ctx.db
    .selectFrom("documentVersions")
    .selectAll()
    .where(
      isAmong(
        "documentId",
        documents.map((document) => document.id),
      ),
    )
    .orderBy("replacedAt", "desc")
    .execute();
  const versions = groupBy(
    rows.map((row) => ({ ...row, fileUrl: fileUrlOf(row.fileId) })),
    "documentId",
  );
  return documents.map((each) => ({ ...each, earlierVersions: versions.get(each.id) ?? [] }));
}

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/documents",
    summary: "List a unit's documents and receipts, and the papers still expected",
    access: unitOwner,
    response: shapes.listOf(listedShape, { expected: z.array(shapes.text) }),
    async handler({ ctx, booking }) {
      const [documents, receipts, { expected }] = await Promise.all([
        documentsOf(ctx, booking),
        receiptsAsDocuments(ctx, booking),
        ctx.db
          .selectFrom("bookings")
          .select(missingPapersSql.as("expected"))
          .where("id", "=", booking.bookingId)
          .executeTakeFirst(),
      ]);
      return { items: await withVersions(ctx, [...documents, ...receipts]), expected };
    },
  },
];
