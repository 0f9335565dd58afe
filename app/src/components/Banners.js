import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useOffline from "../hooks/useOffline";
import useServerData from "../hooks/useServerData";
import AppText from "./AppText";

const Banners = () => {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { data: about } = useServerData("/about", { meta: { isConstant: true } });
  return (
    <>
      {about?.isDemo && (
        <AppText
          variant="detail"
          tone="warn"
          maxFontSizeMultiplier={1.3}
          className="bg-warn-tint py-1 text-center"
        >
          {t("common.demo")}
        </AppText>
      )}
      {isOffline && (
        <View role="status" className="flex-row flex-wrap justify-center gap-x-2 bg-ink px-4 py-2">
          <AppText variant="tag" tone="inverse">
            {t("common.offline")}
          </AppText>
          <AppText variant="detail" tone="inverse">
            {t("common.offlineHint")}
          </AppText>
        </View>
      )}
    </>
  );
};

export default Banners;
