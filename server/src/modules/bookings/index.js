import * as z from "zod";
import { bookingInput, bookingTerms } from "@portal/domain/bookings";
import { id } from "@portal/domain/fields";
import { staffWith } from "#modules/access/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";
import { createBooking, describedBookings } from "./service.js";

const sales = staffWith("projects", "accounts");

const routes = resourceRoutes({
  name: "bookings",
  noun: "booking",
  table: "bookings",
  read: sales,
  write: sales,
  input: bookingInput,
  editInput: bookingTerms,
  select: describedBookings,
  shape: z.object({
    id: shapes.id,
    unitId: shapes.id,
    unitLabel: shapes.text,
    tower: shapes.text,
    projectId: shapes.id,
    projectName: shapes.text,
    ownerNames: z.array(shapes.text),
    price: shapes.paise,
    gstRate: shapes.count,
    bookedOn: shapes.day,
    handoverDate: shapes.day.nullable(),
    endedAt: shapes.instant.nullable(),
  }),
  sort: ["unitLabel", "asc"],
  search: ["unitLabel", "projectName", "ownerNames"],
  filters: { projectId: id, unitId: id },
  create: ({ ctx, body }) => createBooking(ctx, body),
});

export default {
  routes,
  constraints: {
    bookings_one_per_unit: { field: "unitId", message: "This unit is already booked" },
  },
};
