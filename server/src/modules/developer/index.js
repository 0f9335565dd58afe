import * as z from "zod";
import { bankAccountInput, developerInput, receiptPrefixInput } from "@portal/domain/accounts";
import { fieldProblem } from "@portal/domain/problems";
import { admin, staffWith } from "#modules/access/service";
import { checkPassword } from "#modules/staff/service";
import { recordAudit } from "#platform/audit";
import { lockedRow, updateRow } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { developerOf, saveDeveloper } from "./service.js";

const accounts = staffWith("accounts");
const texts = (names) =>
  z.object(Object.fromEntries(names.map((name) => [name, shapes.text.nullish()])));

async function changeBankAccount({ ctx, actor, params, body }) {
  const { password, accountNumberAgain, ...bankAccount } = body;
  await checkPassword(ctx, { email: actor.email, password }).catch((error) => {
    // A 401 would read as the end of the sign-in.
    const isWrong = error.code === "wrong_password";
    throw isWrong ? fieldProblem("password", "That is not your password") : error;
  });
  // The route's own audit entry follows outside this transaction, and knows only the new account.
  await ctx.transact(async (tx) => {
    const { bankAccount: before } = await lockedRow(tx, "projects", params.id);
    await updateRow(tx, "projects", params.id, { bankAccount });
    await recordAudit(tx, {
      staffId: actor.staffId,
      action: "Replace bank details",
      recordId: params.id,
      details: { before, after: bankAccount },
    });
  });
}

const routes = [
  {
    method: "GET",
    url: "/staff/developer",
    summary: "Read the developer's details and each project's bank account",
    access: accounts,
    response: z.object({
      details: texts(Object.keys(developerInput.shape)).nullable(),
      projects: z.array(
        z.object({
          id: shapes.id,
          name: shapes.text,
          receiptPrefix: shapes.text,
          bankAccount: texts([
            "accountName",
            "bankName",
            "accountNumber",
            "ifsc",
            "upiId",
          ]).nullable(),
        }),
      ),
    }),
    handler: async ({ ctx }) => ({
      details: (await developerOf(ctx)) ?? null,
      projects: await ctx.db.selectFrom("projects").selectAll().orderBy("name").execute(),
    }),
  },
  {
    method: "PUT",
    url: "/staff/developer",
    summary: "Edit the developer's details",
    access: accounts,
    body: developerInput,
    response: shapes.done,
    handler: ({ ctx, body }) => saveDeveloper(ctx, body).then(() => ({})),
  },
  {
    method: "PUT",
    url: "/staff/projects/:id/receipt-prefix",
    summary: "Change a project's receipt prefix",
    access: accounts,
    body: receiptPrefixInput,
    response: shapes.done,
    handler: ({ ctx, params, body }) => updateRow(ctx, "projects", params.id, body),
  },
  {
    method: "PUT",
    url: "/staff/projects/:id/bank-account",
    summary: "Change a project's bank account",
    access: admin,
    body: bankAccountInput,
    response: shapes.done,
    transaction: false, // so that a wrong password counts towards the limit
    handler: changeBankAccount,
  },
];

export default { routes };
