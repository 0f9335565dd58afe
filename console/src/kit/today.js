import { dayInIndia } from "@portal/domain/dates";

export const today = () => dayInIndia(Date.now());
