import { useTranslation } from "react-i18next";
import TextField from "../../components/TextField";

export const NO_VISITOR = { name: "", phone: "", purpose: "" };

/** What both a resident's pass and a guard's entry ask for. */
const VisitorFields = ({ form }) => {
  const { t } = useTranslation(undefined, { keyPrefix: "visitors.fields" });
  // These are someone else's details, so the phone must not offer its owner's.
  const shared = (name) => ({ form, name, label: t(name), autoComplete: "off" });
  const leadsTo = (name) => ({
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  });
  return (
    <>
      <TextField {...shared("name")} {...leadsTo("phone")} autoCapitalize="words" />
      <TextField {...shared("phone")} {...leadsTo("purpose")} inputMode="tel" />
      <TextField {...shared("purpose")} hint={t("purposeHint")} />
    </>
  );
};

export default VisitorFields;
