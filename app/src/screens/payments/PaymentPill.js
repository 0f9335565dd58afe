import { useTranslation } from "react-i18next";
import StatusPill from "../../components/StatusPill";
import { shownStatus } from "./paymentWording";

const PaymentPill = ({ payment }) => {
  const { t } = useTranslation();
  const status = shownStatus(payment);
  const label = status === "withdrawn" ? t("payments.withdrawn") : undefined;
  return <StatusPill status={status} label={label} />;
};

export default PaymentPill;
