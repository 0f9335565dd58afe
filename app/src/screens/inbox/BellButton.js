import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import { openScreen } from "../../navigation/openScreen";

const BellButton = ({ home }) => {
  const { t } = useTranslation();
  const count = home?.inbox?.unreadCount ?? 0;
  return (
    <IconButton
      isRaised
      icon={Bell}
      count={count}
      label={count > 0 ? t("inbox.titleWithUnread", { count }) : t("inbox.title")}
      onPress={() => openScreen("Inbox")}
    />
  );
};

export default BellButton;
