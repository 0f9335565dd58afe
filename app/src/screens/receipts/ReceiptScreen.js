import { useTranslation } from "react-i18next";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import useServerData from "../../hooks/useServerData";
import FileViewer from "../documents/FileViewer";

const ReceiptScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useServerData(`/payments/${route.params.paymentId}/receipt`);
  return (
    <Screen title={query.data ? t("receipts.numbered", query.data) : t("receipts.receipt")}>
      <Loaded query={query}>{({ fileUrl }) => <FileViewer fileUrl={fileUrl} />}</Loaded>
    </Screen>
  );
};

export default ReceiptScreen;
