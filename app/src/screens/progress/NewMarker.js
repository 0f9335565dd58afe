import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";

/** "New", or with a `count`, that many new updates. */
const NewMarker = ({ count, className = "" }) => {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className={`rounded-full bg-selected px-2.5 py-1 ${className}`}>
      <AppText variant="tag" tone="inverse">
        {count ? t("progress.newUpdates", { count }) : t("common.status.new")}
      </AppText>
    </View>
  );
};

export default NewMarker;
