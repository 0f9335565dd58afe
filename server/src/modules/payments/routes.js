import * as z from "zod";
import { MINUTE } from "@portal/domain/dates";
import { DUE_KINDS } from "@portal/domain/dues";
import { choice, id, text } from "@portal/domain/fields";
import { isConfirming, PAYMENT_STATUSES, paymentInput } from "@portal/domain/payments";
import { mayHandle, memberOfRecord, staffWith, unitMember } from "#modules/access/service";
import { originOf } from "#platform/origin";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";
import { startPayment } from "./starting.js";

const HANDOFF_LIFETIME = 30 * MINUTE;

const paymentCore = z.object({
  id: shapes.id,
  targetType: z.enum(DUE_KINDS),
  targetId: shapes.id.nullable(),
  amount: shapes.paise,
  status: z.enum(PAYMENT_STATUSES),
  isConfirming: shapes.flag,
  reference: shapes.text,
  providerRef: shapes.text.nullable(),
  method: shapes.text.nullable(),
  failure: shapes.text.nullable(),
  failureReason: shapes.text.nullable(),
  createdAt: shapes.instant,
});

const paymentShape = paymentCore.extend({ unitId: shapes.id, handoffUrl: shapes.text.nullable() });

const present = (payment, ctx) => ({
  ...payment,
  isConfirming: isConfirming(payment, ctx.clock.now()),
});

function forCustomer({ ctx, request, booking }, payment) {
  const claims = { paymentId: payment.id, userId: booking.userId };
  const handoffUrl =
    payment.status === "pending"
      ? `${originOf(ctx, request)}/pay/${ctx.tokens.sign("handoff", claims, HANDOFF_LIFETIME)}`
      : null;
  return { ...present(payment, ctx), unitId: booking.unitId, handoffUrl };
}

export const routes = [
  {
    method: "POST",
    url: "/payments",
    summary: "Start a payment",
    access: unitMember,
    headers: z.looseObject({ "idempotency-key": text(200).optional() }),
    body: paymentInput,
    status: 201,
    response: paymentShape,
    async handler(call) {
      const { ctx, booking, body, request } = call;
      const idempotencyKey = request.headers["idempotency-key"];
      return forCustomer(call, await startPayment(ctx, booking, { ...body, idempotencyKey }));
    },
  },
  {
    method: "GET",
    url: "/payments/:id",
    summary: "Read a payment",
    access: memberOfRecord("payments", (booking, payment) =>
      mayHandle(booking, payment.targetType),
    ),
    response: paymentShape,
    handler: (call) => forCustomer(call, call.record),
  },
  ...resourceRoutes({
    name: "payments",
    noun: "payment",
    table: "payments",
    read: staffWith("accounts"),
    shape: paymentCore.extend({ bookingId: shapes.id, payerName: shapes.text.nullable() }),
    computed: ["isConfirming"],
    present,
    sort: ["createdAt", "desc"],
    search: ["reference", "payerName", "bankReference"],
    filters: { bookingId: id, status: choice(PAYMENT_STATUSES) },
  }),
];
