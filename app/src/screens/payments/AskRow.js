import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";
import { openScreen } from "../../navigation/openScreen";

const AskRow = ({ instalmentId }) => {
  const { t } = useTranslation();
  return (
    <Row
      icon={MessageCircle}
      label={t("payments.ask")}
      aria-label={t("payments.ask")}
      detail={t("payments.askHint")}
      onPress={() => openScreen("NewTicket", { kind: "paymentQuery", instalmentId })}
    />
  );
};

export default AskRow;
