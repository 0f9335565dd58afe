import { useTranslation } from "react-i18next";
import Screen from "../../components/Screen";
import FileViewer from "./FileViewer";

const ViewerScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  return (
    <Screen title={params.title ?? t("documents.document")}>
      <FileViewer fileUrl={params.fileUrl} />
    </Screen>
  );
};

export default ViewerScreen;
