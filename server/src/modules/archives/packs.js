// What goes into each ZIP. An entry is `{folder?, title}` with a `fileId`, or `mime` and `draw()`.
import { DOCUMENT_GROUPS } from "@portal/domain/documents";
import { documentsOf, receiptsAsDocuments } from "#modules/documents/service";
import { drawStatement } from "#modules/statements/service";

const inFolder = (document) => ({
  ...document,
  folder: DOCUMENT_GROUPS[document.group],
  title: document.reversedAt ? `${document.title} (reversed)` : document.title,
});

async function everything(ctx, booking) {
  const papers = [
    ...(await documentsOf(ctx, booking)),
    ...(await receiptsAsDocuments(ctx, booking)),
  ];
  return { entries: papers.map(inFolder), leftOut: [] };
}

/** What a bank asks for before it pays an instalment of the loan. */
async function forLender(ctx, booking) {
  const documents = await documentsOf(ctx, booking);
  const letter = documents.find(({ paper }) => paper === "demandLetter");
  const certificate = documents.find(
    ({ paper, milestoneId }) =>
      paper === "architectCertificate" && milestoneId && milestoneId === letter?.milestoneId,
  );
  const statement = {
    title: "Statement of account",
    mime: "application/pdf",
    draw: () => drawStatement(ctx, booking.bookingId, {}),
  };
  const receipts = (await receiptsAsDocuments(ctx, booking)).filter((it) => !it.reversedAt);
  return {
    entries: [letter, certificate, statement, ...receipts.map(inFolder)].filter(Boolean),
    leftOut: [
      !letter && "demandLetter",
      letter?.milestoneId && !certificate && "architectCertificate",
    ].filter(Boolean),
  };
}

export const PACKS = {
  all: { title: "Documents", contents: everything },
  lender: { title: "Papers for the lender", contents: forLender },
};
