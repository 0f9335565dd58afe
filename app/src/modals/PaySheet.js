import { amountFault } from "@portal/domain/dues";
import { groupedRupees, parseRupees, rupees } from "@portal/domain/money";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import Button from "../components/Button";
import TextField from "../components/TextField";
import useAccount from "../hooks/useAccount";
import useSchemaForm from "../hooks/useSchemaForm";
import useWrite from "../hooks/useWrite";
import { openScreen } from "../navigation/openScreen";
import { http } from "../services/http";
import Sheet from "./Sheet";

const amountUpTo = (outstanding) =>
  z.object({
    amount: z
      .string()
      .transform(parseRupees)
      .superRefine((amount, check) => {
        const fault = amountFault(amount, outstanding);
        if (fault) check.addIssue(fault);
      }),
  });

const PaySheet = ({ targetType, target, onClose }) => {
  const { t } = useTranslation();
  const { unit } = useAccount();
  const [attempt] = useState(randomUUID);
  const schema = useMemo(() => amountUpTo(target.outstanding), [target.outstanding]);
  const form = useSchemaForm(
    schema,
    { amount: groupedRupees(target.outstanding) },
    { mode: "onChange" },
  );
  const typed = parseRupees(form.watch("amount"));
  const isPayable = !amountFault(typed, target.outstanding);

  // A second tap after a lost answer sends the same key, and so gets the same payment.
  const start = ({ amount }) =>
    http.post(
      "/payments",
      { unitId: unit.id, targetType, targetId: target.id, amount },
      { headers: { "Idempotency-Key": `${attempt}-${amount}` } },
    );
  const pay = useWrite(start, {
    form,
    onDone: (payment) => (onClose(), openScreen("Payment", { paymentId: payment.id })),
  });

  return (
    <Sheet
      title={target.label}
      onClose={onClose}
      footer={
        <Button
          label={isPayable ? t("payments.payAmount", { amount: rupees(typed) }) : t("payments.pay")}
          {...pay.button}
          isDisabled={pay.button.isDisabled || !isPayable}
          onPress={form.handleSubmit(pay.run)}
        />
      }
    >
      <TextField
        form={form}
        name="amount"
        prefix="₹"
        inputMode="decimal"
        label={t("payments.amountToPay")}
        hint={t("payments.amountHint", { amount: rupees(target.outstanding) })}
      />
    </Sheet>
  );
};

export default PaySheet;
