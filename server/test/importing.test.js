import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sql } from "kysely";
import { planInput } from "@portal/domain/plans";
import { createPlan } from "#modules/plans/service";
import { countOf, insertRow, updateRow } from "#platform/queries";
import { LAKH } from "#test/maker";
import { onPostgresOnly, portalForTests } from "#test/portal";
import { csv, dayFirst, importerFor } from "#test/sheets";

const portal = await portalForTests();
const { ctx, make } = portal;
const admin = portal.staff("admin");

const BOOKING = ["Tower", "Unit", "Owner", "Phone", "Price", "Booking date", "Plan"];
const PAYMENT = ["Unit", "Receipt no", "Date", "Amount", "Mode", "UTR"];
const BILL = ["Unit", "Month", "Amount", "Due date"];
const ago = (days) => dayFirst(make.day(-days));
const labelOf = ({ unit }) => `${unit.tower}-${unit.number}`;
const told = ({ problems }) => problems.map(({ cell, message }) => `${cell} ${message}`);
const rowsIn = (table, where) => countOf(ctx.db.selectFrom(table).where((row) => row.and(where)));

function assertTold(preview, patterns) {
  assert.equal(preview.problemCount, patterns.length, told(preview).join("\n"));
  patterns.forEach((pattern, at) => assert.match(told(preview)[at], pattern));
}

async function buyerWith(phone) {
  const buyer = portal.as(
    await ctx.db.selectFrom("users").selectAll().where("phone", "=", phone).executeTakeFirst(),
  );
  const { units } = await buyer.get("/me");
  return { buyer, path: `/units/${units[0].id}` };
}

const parts = [
  { label: "On booking", share: 1000, tie: "booking", days: 0 },
  { label: "Plinth", share: 4000, tie: "milestone", milestone: "Plinth" },
  { label: "On possession", share: 5000, tie: "possession" },
];
await createPlan(ctx, planInput.parse({ name: "Construction linked", parts }));

async function projectWithPlinth() {
  const project = await make.project();
  const done = { plannedDate: make.day(-60), actualDate: make.day(-60), status: "done" };
  await insertRow(ctx, "milestones", { projectId: project.id, title: "Plinth", order: 1, ...done });
  return { project, ...importerFor(portal, admin, project) };
}

test("bookings and earlier payments give the buyer the right balance, quietly and once", async () => {
  const { project, preview, commit } = await projectWithPlinth();
  const phone = make.phone();
  const bookings = csv(BOOKING, [
    "A",
    "101",
    "Meera Joshi",
    phone,
    "40,00,000",
    ago(200),
    "construction-linked",
  ]);
  const payments = csv(
    PAYMENT,
    ["a 101", "R-2", ago(50), "16,00,000", "RTGS", "TESTN51000000501"],
    ["A/0101", "R-1", ago(200), "4,20,000", "Chq", "000012"],
  );

  const seen = await preview("bookings", bookings);
  assert.deepEqual([seen.toAdd, seen.effects[0]], [1, "1 new unit and 1 new customer."]);
  assert.equal(await rowsIn("units", { projectId: project.id }), 0);
  assert.deepEqual((await commit("bookings", bookings)).progress.at(-1), { done: 1, total: 1 });
  assert.equal((await commit("payments", payments)).added, 2);
  for (const [kind, file, rows] of [
    ["bookings", bookings, 1],
    ["payments", payments, 2],
  ]) {
    const { added, alreadyThere } = await commit(kind, file);
    assert.deepEqual([added, alreadyThere], [0, rows]);
  }

  await portal.work();
  const { buyer, path } = await buyerWith(phone);
  const { items, summary } = await buyer.get(`${path}/instalments`);
  assert.deepEqual(
    items.map(({ status }) => status),
    ["paid", "partPaid", "upcoming"],
  );
  assert.deepEqual([summary.total, summary.paid], [42 * LAKH, 20_20_000_00]);
  const receipts = await buyer.get(`${path}/receipts`);
  assert.deepEqual(receipts.items.map(({ number }) => number).sort(), ["R-1", "R-2"]);
  const thanks = ctx.db
    .selectFrom("notifications")
    .where("userId", "=", buyer.id)
    .where("title", "like", "%received%");
  assert.equal(await countOf(thanks), 0);
  assert.equal((await admin.get(`/staff/imports?projectId=${project.id}`)).total, 4);
});

test("a reached stage can be left for the portal to demand", async () => {
  const { commit } = await projectWithPlinth();
  const phone = make.phone();
  const row = ["A", "101", "Meera Joshi", phone, "40,00,000", ago(200)];
  await commit("bookings", csv(BOOKING, [...row, ""]));
  await commit("bookings", csv(BOOKING, [...row, "Construction linked"]), {
    wereStagesDemanded: false,
  });
  const { buyer, path } = await buyerWith(phone);
  const { items } = await buyer.get(`${path}/instalments`);
  assert.deepEqual(
    items.map(({ dueDate }) => dueDate),
    [make.day(-200), null, null],
  );
});

test("every problem of a bookings file is placed, and one problem stops every row", async () => {
  const project = await make.project();
  const { preview, send } = importerFor(portal, admin, project);
  const [home, guard] = [await make.home({ project }), await make.guard(project)];
  const row = (number, name, phone, plan = "") => [
    "A",
    number,
    name,
    phone,
    "40,00,000",
    ago(9),
    plan,
  ];
  const file = csv(
    BOOKING,
    row("1", "Fine Buyer", make.phone()),
    row(home.unit.number, "Other Buyer", make.phone()),
    row("3", "Gopal Singh", guard.phone),
    row("4", "Kiran Verma", home.owner.phone),
    row("5", "Plan Less", make.phone(), "Flexi"),
    row("6", "Stage Less", make.phone(), "Construction linked"),
    row("7", "Lost Digits", "9E+09"),
  );
  assertTold(await preview("bookings", file), [
    /^B3 .* is booked to Asha Verma/,
    /^D4 .*a guard/,
    /^D5 .*belongs to “Asha Verma”/,
    /^G6 No payment plan is called “Flexi”/,
    /^G7 This plan needs a milestone/,
    /^D8 .*lost digits/,
  ]);
  const { status, body } = await send("bookings", file);
  assert.deepEqual([status, body.code], [400, "invalid"]);
  assert.equal(await rowsIn("units", { projectId: project.id }), 1);
});

test("importing again does not bring back a cancelled booking", async () => {
  const { project, commit } = await projectWithPlinth();
  const file = csv(BOOKING, ["A", "101", "Meera Joshi", make.phone(), "40,00,000", ago(200), ""]);
  await commit("bookings", file);
  await ctx.db
    .updateTable("bookings")
    .set({ endedAt: ctx.clock.now() })
    .where("projectId", "=", project.id)
    .execute();
  assert.equal((await commit("bookings", file)).added, 0);
});

test("earlier payments are checked against units, receipts, references and resales", async () => {
  const home = await make.home();
  const { preview, commit } = importerFor(portal, admin, home.project);
  const unit = labelOf(home);
  await commit(
    "payments",
    csv(PAYMENT, [unit, "R-1", ago(20), "1,000", "NEFT", "TESTN51000000601"]),
  );
  const { unitId, projectId, price, gstRate } = home.booking;
  const terms = { unitId, projectId, price, gstRate };
  await insertRow(ctx, "bookings", {
    ...terms,
    bookedOn: make.day(-900),
    endedAt: ctx.clock.now(),
  });
  const file = csv(
    PAYMENT,
    [unit, "r-1", ago(20), "2,000", "", ""],
    ["Z-9", "R-2", ago(20), "2,000", "", ""],
    [unit, "R-3", ago(20), "2,000", "UPI", "testn51000000601"],
    [unit, "R-4", ago(500), "2,000", "", ""],
    [unit, "R-5", ago(-1), "2,000", "", ""],
    [unit, "R-6", ago(20), "20,000", "Cash", ""],
    [unit, "R-6", ago(20), "500", "", ""],
  );
  assertTold(await preview("payments", file), [
    /^B2 Receipt R-1 is already used for ₹1,000/,
    /^A3 Z-9 is not a unit/,
    /^F4 Receipt R-1 already has this bank reference/,
    /^C5 .*had another buyer/,
    /^C6 .*in the future/,
    /^E7 The law bars cash/,
    /^B8 Row 7 has this number too/,
  ]);
});

test("bills go to homes that are handed over, once a month", async () => {
  const home = await make.home({ isHandedOver: true });
  const unfinished = await make.home({ project: home.project });
  const { preview, commit } = importerFor(portal, portal.staff("facility"), home.project);
  const bill = (of, amount) => [labelOf(of), "Apr-26", amount, "15/04/2026"];
  assert.equal((await commit("bills", csv(BILL, bill(home, "4,250.50")))).added, 1);
  assert.equal((await commit("bills", csv(BILL, bill(home, "4250.5")))).added, 0);
  assert.equal(
    await rowsIn("dues", { bookingId: home.booking.id, period: "2026-04", amount: 425_050 }),
    1,
  );
  assertTold(await preview("bills", csv(BILL, bill(home, "5,000"), bill(unfinished, "5,000"))), [
    /^C2 This month is already billed: ₹4,250.50/,
    /^A3 .*has not been handed over/,
  ]);
});

test("staff can say which column is which, and rows of another project are kept out", async () => {
  const home = await make.home({ isHandedOver: true });
  const { preview } = importerFor(portal, admin, home.project);
  const file = csv(
    [...BILL.with(2, "रकम"), "Project"],
    [labelOf(home), "Apr 2026", "900", "15/04/2026", "Elsewhere"],
  );
  assertTold(await preview("bills", file), [/No column was recognised as “Amount”/]);
  const choose = (columns) => preview("bills", file, { choices: JSON.stringify({ columns }) });
  assertTold(await choose({ C: "amount" }), [/^E2 This row is for “Elsewhere”/]);
  assert.deepEqual((await choose({ C: "amount", E: null })).rows[0].cells.slice(1, 3), [
    "Apr 2026",
    "₹900",
  ]);
});

test("a failure part way through leaves nothing behind", async () => {
  const { project, send } = await projectWithPlinth();
  const rows = Array.from({ length: 510 }, (_, at) => [
    "A",
    at + 1,
    "Meera Joshi",
    make.phone(),
    "40,00,000",
    ago(9),
    "",
  ]);
  await sql`alter table units add constraint test_fault check (number <> '510') not valid`.execute(
    ctx.db,
  );
  ctx.log.level = "silent";
  const { lines, body } = await send("bookings", csv(BOOKING, ...rows));
  ctx.log.level = "error";
  await sql`alter table units drop constraint test_fault`.execute(ctx.db);
  assert.equal(lines.at(-2).done, 500);
  assert.match(body.problem.message, /Nothing was imported/);
  for (const table of ["units", "imports"])
    assert.equal(await rowsIn(table, { projectId: project.id }), 0);
});

test("the same file sent twice at once goes in once", onPostgresOnly, async () => {
  const { commit } = await projectWithPlinth();
  const file = csv(BOOKING, ["A", "101", "Meera Joshi", make.phone(), "40,00,000", ago(9), ""]);
  const results = await Promise.all([commit("bookings", file), commit("bookings", file)]);
  assert.deepEqual(results.map(({ added }) => added).sort(), [0, 1]);
});

test("each template imports as it is", async () => {
  const { project, commit } = await projectWithPlinth();
  for (const [kind, count] of Object.entries({
    bookings: 2,
    payments: 3,
    statement: 2,
    bills: 2,
  })) {
    const { bytes } = await admin.send("GET", `/staff/imports/${kind}/template`);
    assert.equal((await commit(kind, bytes)).added, count);
    const booked = await ctx.db
      .selectFrom("bookings")
      .select("id")
      .where("projectId", "=", project.id)
      .execute();
    for (const { id } of booked)
      await updateRow(ctx, "bookings", id, { handoverDate: make.day(0) });
  }
});

test("each role imports only its own kinds, and bad requests are refused clearly", async () => {
  const project = await make.project();
  const allowed = {
    projects: ["bookings"],
    facility: ["bills"],
    accounts: ["bookings", "payments", "statement", "bills"],
  };
  for (const [role, kinds] of Object.entries(allowed)) {
    const { send } = importerFor(portal, portal.staff(role), project);
    for (const kind of allowed.accounts) {
      for (const path of [kind, `${kind}/preview`]) {
        const { status } = await send(path, csv(["x"]), { projectId: randomUUID() });
        assert.equal(status, kinds.includes(kind) ? 404 : 403);
      }
    }
    const { items } = await portal.staff(role).get("/staff/imports");
    assert.deepEqual([...new Set(items.map(({ kind }) => kind))].sort(), kinds.toSorted());
  }
  const { send } = importerFor(portal, admin, project);
  assert.equal(
    (await importerFor(portal, await make.person(), project).send("bookings", csv(["x"]))).status,
    401,
  );
  assert.equal((await send("bookings/preview", csv(["x"]), { choices: "{" })).status, 400);
  assert.equal((await send("bookings/preview", Buffer.alloc(21 * 1024 * 1024))).status, 413);
  assert.equal((await send("bookings/preview", Buffer.from("%PDF-1.7\n"))).status, 415);
});
