import { dayLabel } from "@portal/domain/dates";
import { rupees } from "@portal/domain/money";
import ReceiptIcon from "lucide-react-native/icons/receipt-indian-rupee";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Loaded from "../../components/Loaded";
import Row from "../../components/Row";
import SectionTitle from "../../components/SectionTitle";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";

/** The receipts that paid for one instalment or bill. */
const DueReceipts = ({ kind, dueId }) => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/receipts`, {
    params: { kind },
    select: ({ items }) => items.filter(({ lines }) => lines.some((line) => line.dueId === dueId)),
  });
  const row = ({ id, number, amount, receivedOn, paymentId }) => (
    <Row
      key={id}
      icon={ReceiptIcon}
      label={number}
      detail={`${rupees(amount)} · ${dayLabel(receivedOn)}`}
      onPress={() => openScreen("Receipt", { paymentId })}
    />
  );
  return (
    <View>
      <SectionTitle>{t("receipts.title")}</SectionTitle>
      <Loaded query={query}>
        {(receipts) =>
          receipts.length > 0 ? (
            receipts.map(row)
          ) : (
            <AppText tone="muted">{t("receipts.noneForDue")}</AppText>
          )
        }
      </Loaded>
    </View>
  );
};

export default DueReceipts;
