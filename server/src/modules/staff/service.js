import { hash, verify } from "@node-rs/argon2";
import { HOUR, MINUTE } from "@portal/domain/dates";
import { Problem } from "@portal/domain/problems";
import { insertRow } from "#platform/queries";
import { resetThrottle, throttle } from "#platform/throttle";
import { hashToken, randomToken } from "#platform/tokens";

const SESSION_LIFETIME = 12 * HOUR;
const TRIES = { limit: 10, per: 15 * MINUTE, message: "Too many tries. Wait 15 minutes" };

export const createStaff = async (ctx, { password, ...account }) =>
  insertRow(ctx, "staff", { ...account, passwordHash: await hash(password) });

/** The account that this password opens. Call it outside a transaction, so wrong tries count. */
export async function checkPassword(ctx, { email, password }) {
  await throttle(ctx, `staff:${email}`, TRIES);
  const account = await ctx.db
    .selectFrom("staff")
    .selectAll()
    .where("email", "=", email)
    .where("disabledAt", "is", null)
    .executeTakeFirst();
  // Hashing for an unknown address too keeps the two failures equally slow.
  const isRight = account ? await verify(account.passwordHash, password) : !(await hash(password));
  if (!isRight) throw new Problem("wrong_password");
  await resetThrottle(ctx, `staff:${email}`);
  return account;
}

export async function startStaffSession(ctx, staffId) {
  const token = randomToken();
  const session = await insertRow(ctx, "staffSessions", {
    staffId,
    tokenHash: hashToken(token),
    csrfToken: randomToken(),
    expiresAt: ctx.clock.after(SESSION_LIFETIME),
  });
  return { ...session, token };
}
