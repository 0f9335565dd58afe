import { rupees } from "@portal/domain/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import { dueLabel } from "./dueLabel";
import InstalmentPill from "./InstalmentPill";
import PayButton from "./PayButton";

const NextInstalmentCard = ({ data: { next } }) => {
  const { t } = useTranslation();
  if (!next) return null;
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText tone="muted">{t("payments.next")}</AppText>
        <InstalmentPill instalment={next} />
      </View>
      <AppText variant="amount">{rupees(next.outstanding)}</AppText>
      <AppText tone="muted">{`${next.label} · ${dueLabel(next)}`}</AppText>
      <PayButton targetType="instalment" target={next} className="mt-3" />
    </Card>
  );
};

export default NextInstalmentCard;
