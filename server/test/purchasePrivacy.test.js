// Every route is tried, so one that is added later is covered without anyone listing it here.
import assert from "node:assert/strict";
import { test } from "node:test";
import { fileIdOf } from "@portal/domain/fields";
import { createBooking } from "#modules/bookings/service";
import { updateRow } from "#platform/queries";
import { LAKH } from "#test/maker";
import { filePaper, unzipped } from "#test/papers";
import { pdfText } from "#test/pdfText";
import { portalForTests } from "#test/portal";

const portal = await portalForTests();
const { make, nobody, ctx } = portal;
const TITLE = "Private deed";
const statusOf = async (client, path) => (await client.send("GET", path)).status;

/** A home whose amounts and titles occur nowhere else. */
async function purchase(options) {
  const home = await make.home({ price: 61_23_457_00, ...options });
  const instalment = await make.instalment(home, { label: "Private part", amount: 7_65_431_00 });
  const payment = await make.received(home, { targetId: instalment.id, amount: 3_45_679_00 });
  const paper = await filePaper(portal, { booking: home.booking, title: TITLE });
  const shared = await filePaper(portal, {
    projectId: home.project.id,
    paper: "other",
    title: "Title report",
  });
  const fileIds = [fileIdOf(paper.fileUrl), payment.receipt.fileId];
  const ids = [instalment.id, payment.id, payment.receipt.id, paper.id, ...fileIds];
  const marks = [...ids, TITLE, "Private part", payment.receipt.number];
  const amounts = ["612345700", "61,23,457", "76543100", "7,65,431", "34567900", "3,45,679"];
  const fileUrls = fileIds.map((id) => `/files/${id}`);
  return { ...home, ids, fileUrls, shared, secrets: [...marks, ...amounts] };
}

async function readable({ bytes }) {
  if (bytes.subarray(0, 4).toString() === "%PDF") return pdfText(bytes);
  if (bytes.subarray(0, 2).toString() !== "PK") return bytes.toString();
  const texts = Object.values(await unzipped(bytes)).map((file) => readable({ bytes: file }));
  return (await Promise.all(texts)).join(" ");
}

// The demo's checkout stands in for a gateway's own site, and live mode has no such route.
function pathsInto({ unit, booking, project, ids }) {
  const urls = ctx.parts.routes
    .filter(({ method, url }) => method === "GET" && !/:token|^\/(viewer|openapi|demo)/.test(url))
    .map(({ url }) => url.replace(":unitId", unit.id));
  const withIds = (url) =>
    url.includes(":") && !url.startsWith("/staff")
      ? [...ids, booking.id, unit.id, project.id].map((id) => url.replace(/:\w+/g, id))
      : url.replace(/:\w+/g, booking.id);
  const queries = ["", "?kind=bill", "?pack=lender"];
  const withQueries = (path) => (path.startsWith("/units") ? queries.map((it) => path + it) : path);
  return urls.flatMap(withIds).flatMap(withQueries);
}

/** The secrets that this person can read, by the path that gave each away. */
async function leaksTo(person, home) {
  const leaks = [];
  for (const path of pathsInto(home)) {
    const answer = await person.send("GET", path);
    assert.ok(answer.status < 500, `${path} gave ${answer.status}`);
    const linked = answer.body.downloadUrl && (await nobody.send("GET", answer.body.downloadUrl));
    const text = `${await readable(answer)} ${linked ? await readable(linked) : ""}`;
    leaks.push(
      ...home.secrets.filter((it) => text.includes(it)).map((it) => ({ path, secret: it })),
    );
  }
  return leaks;
}

async function linksOf(person, { fileUrls, path }) {
  const paths = [
    ...fileUrls.map((url) => `${url}/link`),
    `${path}/archive`,
    `${path}/archive?pack=lender`,
  ];
  const links = await Promise.all(paths.map((each) => person.get(each)));
  return links.flatMap((link) => [link.downloadUrl, link.viewUrl]).filter(Boolean);
}

async function assertDead(links) {
  for (const link of links) assert.equal(await statusOf(nobody, link), 403);
}

test("the search for leaks finds what an owner may read", async () => {
  const home = await purchase();
  const found = new Set((await leaksTo(home.owner, home)).map(({ secret }) => secret));
  assert.deepEqual(
    [...home.ids, TITLE, "76543100", "3,45,679"].filter((it) => !found.has(it)),
    [],
  );
  for (const link of await linksOf(home.owner, home))
    assert.equal(await statusOf(nobody, link), 200);
});

test("a tenant reaches none of the owner's money or papers", async () => {
  const home = await purchase({ isHandedOver: true });
  const tenant = await make.member(home, "occupant");
  assert.deepEqual(await leaksTo(tenant, home), []);
  assert.equal(await statusOf(tenant, home.shared.fileUrl), 403);
  const payment = {
    unitId: home.unit.id,
    targetType: "instalment",
    targetId: home.ids[0],
    amount: 100,
  };
  assert.equal((await tenant.send("POST", "/payments", payment)).status, 403);
});

test("a removed owner loses everything, even links that they already hold", async () => {
  const home = await purchase();
  const [removed, demoted] = [await make.member(home, "owner"), await make.member(home, "owner")];
  const links = [...(await linksOf(removed, home)), ...(await linksOf(demoted, home))];
  await ctx.db.deleteFrom("members").where("userId", "=", removed.id).execute();
  await ctx.db
    .updateTable("members")
    .set({ relation: "occupant" })
    .where("userId", "=", demoted.id)
    .execute();
  await assertDead(links);
  assert.deepEqual(await leaksTo(removed, home), []);
});

test("after a resale, neither the new buyer nor the seller reaches the old booking", async () => {
  const home = await purchase();
  const links = await linksOf(home.owner, home);
  const buyer = await make.person({ name: "Nikhil Rao" });
  await updateRow(ctx, "bookings", home.booking.id, { endedAt: ctx.clock.now() });
  const terms = { unitId: home.unit.id, price: 70 * LAKH, gstRate: 500, bookedOn: make.day(0) };
  await ctx.transact((tx) => createBooking(tx, { ...terms, ownerIds: [buyer.id] }));

  await assertDead(links);
  for (const person of [buyer, home.owner]) assert.deepEqual(await leaksTo(person, home), []);
  const { items } = await buyer.get(`${home.path}/documents`);
  assert.deepEqual(
    items.map((item) => item.title),
    ["Title report"],
  );
});

test("signing out ends that sign-in's links, and a file's link opens no ZIP", async () => {
  const home = await purchase();
  const links = await linksOf(home.owner, home);
  await assertDead([links[0].replace("/links/", "/archives/")]);
  await nobody.post("/auth/logout", { refreshToken: (await home.owner.tokens()).refreshToken });
  await assertDead(links);
});
