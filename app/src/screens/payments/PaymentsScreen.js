import { rupees } from "@portal/domain/money";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Facts from "../../components/Facts";
import RecordList from "../../components/RecordList";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";
import { dueLabel } from "./dueLabel";
import InstalmentPill from "./InstalmentPill";

const PaymentsScreen = () => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/instalments`);
  return (
    <Screen title={t("payments.title")}>
      <RecordList
        query={query}
        skeleton="summary"
        empty={{ icon: CalendarClock, title: t("payments.none"), hint: t("payments.noneHint") }}
        header={({ summary }) => (
          <Card className="mb-3">
            <Facts
              rows={["total", "paid", "outstanding"].map((name) => [
                t(`payments.${name}`),
                rupees(summary[name]),
              ])}
            />
          </Card>
        )}
        renderItem={(instalment) => (
          <Row
            label={instalment.label}
            detail={dueLabel(instalment)}
            onPress={() => openScreen("Instalment", { instalmentId: instalment.id })}
            trailing={
              <View className="items-end gap-1">
                <AppText variant="row">{rupees(instalment.amount)}</AppText>
                <InstalmentPill instalment={instalment} />
              </View>
            }
          />
        )}
      />
    </Screen>
  );
};

export default PaymentsScreen;
