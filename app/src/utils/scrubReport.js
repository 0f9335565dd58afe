const SIGNED_TOKEN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;
const PHONE = /\+?\d[\d -]{8,}\d/g;

const scrub = (text) => text?.replace(SIGNED_TOKEN, "[token]").replace(PHONE, "[number]");

/** A crash report without phone numbers, request bodies or signed links. */
export const scrubReport = (event) => ({
  ...event,
  request: undefined,
  user: undefined,
  extra: undefined,
  breadcrumbs: undefined,
  message: scrub(event.message),
  exception: event.exception && {
    values: event.exception.values.map((each) => ({ ...each, value: scrub(each.value) })),
  },
});
