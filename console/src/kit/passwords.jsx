import { PasswordInput } from "react-admin";
import * as z from "zod";

/** For a change that asks the signed-in person for their password again. */
export const OwnPasswordInput = (props) => (
  <PasswordInput
    source="password"
    label="Your password"
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordInputs = ({ autoFocus }) => (
  <>
    <PasswordInput
      source="newPassword"
      autoComplete="new-password"
      autoFocus={autoFocus}
      helperText="At least 12 characters, such as a few words"
    />
    <PasswordInput
      source="repeatedPassword"
      label="New password again"
      autoComplete="new-password"
    />
  </>
);

export const typedTwice = (schema) =>
  schema
    .extend({ repeatedPassword: z.string("Required") })
    .refine((values) => values.newPassword === values.repeatedPassword, {
      path: ["repeatedPassword"],
      message: "The two passwords differ",
    });
