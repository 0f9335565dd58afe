import { useTranslation } from "react-i18next";
import Loaded from "../../components/Loaded";
import Skeleton from "../../components/Skeleton";
import StickyBar from "../../components/StickyBar";
import WebPage from "../../components/WebPage";
import FileActions from "./FileActions";
import { useKeptUrls } from "./keptPapers";
import useViewerPage from "./useViewerPage";

/** Shows any stored PDF or image by its `fileUrl`, with download and share. */
const FileViewer = ({ fileUrl }) => {
  const { t } = useTranslation();
  const isKept = useKeptUrls().includes(fileUrl);
  const query = useViewerPage(fileUrl, isKept);
  if (query.isFetching) return <Skeleton shape="photos" />;
  return (
    <Loaded query={query} skeleton="photos">
      {({ viewUrl, name = t("documents.document") }) => (
        <>
          <WebPage
            url={viewUrl}
            title={name}
            onSignal={(signal) => signal === "retry" && query.refetch()}
            // The page zooms itself.
            setBuiltInZoomControls={false}
          />
          <StickyBar>
            <FileActions fileUrl={fileUrl} isKept={isKept} />
          </StickyBar>
        </>
      )}
    </Loaded>
  );
};

export default FileViewer;
