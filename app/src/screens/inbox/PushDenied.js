import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Button from "../../components/Button";
import Callout from "../../components/Callout";
import usePushRegistration from "../../hooks/usePushRegistration";

const PushDenied = () => {
  const { t } = useTranslation();
  if (!usePushRegistration().isDenied) return null;
  return (
    <Callout className="my-2" title={t("inbox.denied")} text={t("inbox.deniedHint")}>
      <Button look="link" label={t("common.openSettings")} onPress={() => Linking.openSettings()} />
    </Callout>
  );
};

export default PushDenied;
