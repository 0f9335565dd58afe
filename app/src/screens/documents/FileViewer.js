import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Loaded from "../../components/Loaded";
import StickyBar from "../../components/StickyBar";
import WebPage from "../../components/WebPage";
import useServerData from "../../hooks/useServerData";
import useWrite from "../../hooks/useWrite";
import { shareLink } from "../../services/downloads";
import { http } from "../../services/http";

// A signed link lasts five minutes: it is never stored, and never swapped under the reader.
const LINK = { meta: { isTransient: true }, gcTime: 0, staleTime: Infinity };

/** Shows any stored PDF or image by its `fileUrl`, with download and share. */
const FileViewer = ({ fileUrl }) => {
  const { t } = useTranslation();
  const query = useServerData(`${fileUrl}/link`, LINK);
  const download = useWrite(async () => shareLink(await http.get(`${fileUrl}/link`)));
  return (
    <Loaded query={query} skeleton="photos">
      {({ viewUrl, name }) => (
        <>
          <WebPage url={viewUrl} title={name} />
          <StickyBar>
            <Button
              icon={Download}
              label={t("documents.download")}
              onPress={() => download.run()}
              {...download.button}
            />
          </StickyBar>
        </>
      )}
    </Loaded>
  );
};

export default FileViewer;
