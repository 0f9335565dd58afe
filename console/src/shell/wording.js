import { defaultI18nProvider } from "react-admin";

// In place of react-admin's own talk of elements and logins.
const WORDS = {
  "ra.page.create": ({ name }) => `New ${name.toLowerCase()}`,
  "ra.page.edit": ({ name }) => `Edit ${name.toLowerCase()}`,
  "ra.message.delete_title": ({ name }) => `Delete this ${name.toLowerCase()}?`,
  "ra.message.delete_content": () => "This cannot be undone.",
  "ra.message.invalid_form": () => "Nothing was saved. Correct the marked fields",
  "ra.message.unsaved_changes": () => "Your changes are not saved. Leave anyway?",
  "ra.notification.created": () => "Saved",
  "ra.notification.updated": () => "Saved",
  "ra.notification.deleted": () => "Deleted",
  "ra.notification.logged_out": () => "Your sign-in has ended. Sign in again",
  "ra.auth.logout": () => "Sign out",
  "ra.auth.user_menu": () => "Account",
};

const NAME_OF_RESOURCE = /^resources\.(.+)s\.name$/;

export const wording = {
  ...defaultI18nProvider,
  translate(key, options) {
    // One record is named after its resource, as `payment-plans` gives "payment plan".
    const singular = options?.smart_count === 1 && NAME_OF_RESOURCE.exec(key)?.[1];
    if (singular) return singular.replaceAll("-", " ");
    return Object.hasOwn(WORDS, key)
      ? WORDS[key](options)
      : defaultI18nProvider.translate(key, options);
  },
};
