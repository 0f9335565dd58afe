import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StatusPill from "../../components/StatusPill";

const MilestonePills = ({ milestone: { status, isLate, tower }, children }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {status === "pending" ? (
        <StatusPill tone="neutral" label={t("progress.notStarted")} />
      ) : (
        <StatusPill status={status} />
      )}
      {isLate && <StatusPill tone="warn" label={t("progress.late")} />}
      {Boolean(tower) && <StatusPill tone="neutral" label={t("progress.tower", { tower })} />}
      {children}
    </View>
  );
};

export default MilestonePills;
