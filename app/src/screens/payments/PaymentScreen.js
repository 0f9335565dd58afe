import { colours } from "@portal/domain/look";
import { rupees } from "@portal/domain/money";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import WebPage from "../../components/WebPage";
import { POLL_INTERVAL } from "../../constants/settings";
import useServerData from "../../hooks/useServerData";

// Each poll brings a fresh link, and following it would reload the page under the payer.
const Handoff = ({ payment }) => {
  const { t } = useTranslation();
  const [url] = useState(payment.handoffUrl);
  return <WebPage url={url} title={t("payments.waysToPay")} />;
};

const PaymentScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = useServerData(`/payments/${params.paymentId}`, {
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL,
  });
  const done = <Button look="quiet" label={t("common.done")} onPress={() => navigation.goBack()} />;

  function draw(payment) {
    if (payment.status === "pending") return <Handoff payment={payment} />;
    if (payment.status === "failed") {
      return (
        <EmptyState
          icon={CircleX}
          colour={colours.bad}
          title={t("payments.stage.declined.title")}
          hint={payment.failureReason}
        >
          {done}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={CircleCheck}
        colour={colours.accent}
        title={t("payments.stage.succeeded.title", { amount: rupees(payment.amount) })}
        hint={t("payments.stage.succeeded.text")}
      >
        <Button
          label={t("payments.viewReceipt")}
          onPress={() => navigation.replace("Receipt", params)}
        />
        {done}
      </EmptyState>
    );
  }

  return (
    <Screen title={t("payments.payment")}>
      <Loaded query={query}>{draw}</Loaded>
    </Screen>
  );
};

export default PaymentScreen;
