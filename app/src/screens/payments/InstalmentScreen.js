import { rupees } from "@portal/domain/money";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Callout from "../../components/Callout";
import Facts from "../../components/Facts";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import Scroller from "../../components/Scroller";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";
import DueReceipts from "../receipts/DueReceipts";
import { dueLabel } from "./dueLabel";
import InstalmentPill from "./InstalmentPill";
import PayButton from "./PayButton";

const InstalmentScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/instalments`, {
    select: ({ items }) => items.find(({ id }) => id === route.params.instalmentId) ?? null,
  });
  const footer = query.data?.outstanding > 0 && (
    <PayButton targetType="instalment" target={query.data} />
  );

  return (
    <Screen title={t("payments.instalment")} footer={footer}>
      <Loaded query={query} skeleton="summary">
        {(instalment) => (
          <Scroller canRefresh className="gap-2">
            <AppText variant="section">{instalment.label}</AppText>
            <AppText tone="muted">{dueLabel(instalment)}</AppText>
            <InstalmentPill instalment={instalment} />
            {instalment.pendingPaymentId && (
              <Callout tone="warn" title={t("payments.inProgress")}>
                <Button
                  look="link"
                  label={t("payments.viewPayment")}
                  onPress={() => openScreen("Payment", { paymentId: instalment.pendingPaymentId })}
                />
              </Callout>
            )}
            <Facts
              rows={[
                [t("payments.amount"), rupees(instalment.amount)],
                [t("payments.paid"), rupees(instalment.paidAmount)],
                [t("payments.outstanding"), rupees(instalment.outstanding)],
              ]}
            />
            <DueReceipts kind="instalment" dueId={instalment.id} />
          </Scroller>
        )}
      </Loaded>
    </Screen>
  );
};

export default InstalmentScreen;
