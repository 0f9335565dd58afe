import { rupees } from "@portal/domain/money";
import { Problem } from "@portal/domain/problems";
import { allowIf, mayHandle } from "#modules/access/service";
import { checkoutUrlOf } from "#modules/gateway/service";
import { originOf } from "#platform/origin";
import { factList, html, page } from "#platform/page";
import { rowById } from "#platform/queries";

const payLinkHolder = {
  name: "holder of a payment's hand-off link",
  async authorize({ ctx, params }) {
    const claims = ctx.tokens.read("handoff", params.token);
    if (!claims) throw new Problem("link_expired");
    const payment = await rowById(ctx, "payments", claims.paymentId);
    const booking = await ctx.db
      .selectFrom("memberships")
      .selectAll()
      .where((row) => row.and({ userId: claims.userId, bookingId: payment.bookingId }))
      .executeTakeFirst();
    allowIf(booking && mayHandle(booking, payment.targetType));
    return { payment, booking };
  },
};

const TITLES = { pending: "Pay", succeeded: "Payment received", failed: "Payment not completed" };

const routes = [
  {
    method: "GET",
    url: "/pay/:token",
    summary: "Show the ways to pay",
    access: payLinkHolder,
    response: "text/html",
    handler({ ctx, payment, params }) {
      const title = TITLES[payment.status];
      const body = html`<h1>${title}</h1>
        ${factList({ Amount: rupees(payment.amount), Reference: payment.reference })}
        ${
          payment.status === "pending" &&
          html`<form method="post" action="/pay/${params.token}/checkout">
            <button>Pay online</button>
          </form>`
        }`;
      return page(ctx, { title, body });
    },
  },
  {
    method: "POST",
    url: "/pay/:token/checkout",
    summary: "Open the gateway's checkout",
    access: payLinkHolder,
    response: "text/html",
    transaction: false,
    async handler({ ctx, payment, params, request }) {
      const returnUrl = `${originOf(ctx, request)}/pay/${params.token}`;
      const isOpen = payment.status === "pending";
      return { redirect: isOpen ? await checkoutUrlOf(ctx, payment, returnUrl) : returnUrl };
    },
  },
];

export default { routes };
