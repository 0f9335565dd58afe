import { instantLabel } from "@portal/domain/dates";
import { fieldProblem, Problem } from "@portal/domain/problems";
import { attachFiles, deleteFiles } from "#modules/files/service";
import { announce, notify } from "#modules/notifications/service";
import { addPoints } from "#modules/rewards/service";
import { countOf, insertRow, lockedRow, rowById, updateRow } from "#platform/queries";

const linkTo = (event) => ({ screen: "Event", params: { eventId: event.id } });
const registrationsOf = (ctx, eventId) =>
  ctx.db.selectFrom("registrations").where("eventId", "=", eventId);

export async function publishEvent(ctx, input) {
  const event = await insertRow(ctx, "events", input);
  const message = {
    category: "events",
    title: event.title,
    body: instantLabel(event.startAt),
    link: linkTo(event),
  };
  if (event.endAt > ctx.clock.now()) await notify(ctx, { projectId: event.projectId }, message);
  return event;
}

export async function editEvent(ctx, { id, projectId }, terms) {
  await lockedRow(ctx, "events", id);
  const taken = await countOf(registrationsOf(ctx, id));
  if (terms.capacity !== null && terms.capacity < taken) {
    throw fieldProblem("capacity", `${taken} people have already registered`);
  }
  await announce(ctx, { projectId });
  return updateRow(ctx, "events", id, terms);
}

/** The event, locked so that the last seat has one winner. */
async function lockOpenEvent(ctx, eventId) {
  const event = await lockedRow(ctx, "events", eventId);
  if (event.endAt <= ctx.clock.now()) throw new Problem("expired", `This ${event.kind} has ended`);
  return event;
}

export async function register(ctx, eventId, userId) {
  const event = await lockOpenEvent(ctx, eventId);
  if (await countOf(registrationsOf(ctx, eventId).where("userId", "=", userId))) return event;
  if (event.capacity !== null && (await countOf(registrationsOf(ctx, eventId))) >= event.capacity) {
    throw new Problem("event_full");
  }
  await insertRow(ctx, "registrations", { eventId, userId, createdAt: ctx.clock.now() });
  return event;
}

export async function removeEntries(ctx, conditions) {
  const entries = ctx.db.deleteFrom("contestEntries").where((row) => row.and(conditions));
  await deleteFiles(
    ctx,
    (await entries.returning("photoUrl").execute()).map((entry) => entry.photoUrl),
  );
}

/** Drops the matching registrations, and their entries with them. */
export async function withdraw(ctx, conditions) {
  await removeEntries(ctx, conditions);
  await ctx.db
    .deleteFrom("registrations")
    .where((row) => row.and(conditions))
    .execute();
}

export async function cancelRegistration(ctx, eventId, userId) {
  await lockOpenEvent(ctx, eventId);
  await withdraw(ctx, { eventId, userId });
}

/** Entering a contest also registers for it. */
export async function enterContest(ctx, eventId, userId, photoUrl) {
  const { kind, projectId } = await register(ctx, eventId, userId);
  if (kind !== "contest") throw new Problem("wrong_state", "Only a contest takes entries");
  await attachFiles(
    ctx,
    { userId },
    [photoUrl],
    { audience: "project", projectId },
    { photosOnly: true },
  );
  await insertRow(ctx, "contestEntries", { eventId, userId, photoUrl, at: ctx.clock.now() });
}

export async function nameWinner(ctx, registrationId, points) {
  const { eventId, userId } = await updateRow(ctx, "registrations", registrationId, {
    isWinner: true,
  });
  const event = await rowById(ctx, "events", eventId);
  if (event.endAt > ctx.clock.now())
    throw new Problem("wrong_state", "Name the winners once it has ended");
  if (points > 0)
    await addPoints(ctx, { userId, eventId, points, reason: `Winner: ${event.title}` });
  const results = { title: `Results: ${event.title}`, body: "See who won.", link: linkTo(event) };
  await notify(
    ctx,
    { projectId: event.projectId },
    { ...results, category: "events", onceKey: `results:${eventId}` },
  );
}

/** Deletes an event that has not ended, and tells those who registered. */
export async function callOffEvent(ctx, eventId) {
  const { title } = await lockOpenEvent(ctx, eventId);
  const guests = await registrationsOf(ctx, eventId).select("userId").execute();
  await withdraw(ctx, { eventId });
  await ctx.db.deleteFrom("events").where("id", "=", eventId).execute();
  await notify(
    ctx,
    { userIds: guests.map((guest) => guest.userId) },
    {
      category: "events",
      title: `Called off: ${title}`,
      body: "We are sorry for the change.",
      link: { screen: "Events" },
    },
  );
}
