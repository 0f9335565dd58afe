import House from "lucide-react-native/icons/house";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";

const NoUnitScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen title={t("common.tabs.Home")}>
      <EmptyState icon={House} title={t("home.noUnit")} hint={t("home.noUnitHint")}>
        <Button
          label={t("signIn.contact")}
          onPress={() => navigation.navigate("Contact", { phone: user.phone })}
        />
      </EmptyState>
    </Screen>
  );
};

export default NoUnitScreen;
