import { phoneLabel } from "@portal/domain/phones";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Scroller from "../../components/Scroller";
import useAccount from "../../hooks/useAccount";
import { signOut } from "../../services/signOut";

const ProfileScreen = () => {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen title={t("profile.title")}>
      <Scroller>
        <Row label={user.name} detail={phoneLabel(user.phone)} />
        <Row icon={LogOut} label={t("profile.signOut")} hasChevron={false} onPress={signOut} />
      </Scroller>
    </Screen>
  );
};

export default ProfileScreen;
