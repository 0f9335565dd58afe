import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import useOffline from "../hooks/useOffline";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

/**
 * Calls `children` with a query's data. Until there is some: a skeleton, or why not and what to do.
 * Null data means that the record is gone.
 */
const Loaded = ({ query, skeleton, children }) => {
  const { t } = useTranslation();
  const isOffline = useOffline();
  if (query.data) return children(query.data);
  const isMissing = query.data === null && !query.isFetching;
  if (isMissing || [403, 404].includes(query.error?.status)) {
    return (
      <EmptyState
        icon={Lock}
        title={t("common.notAvailable")}
        hint={t("common.notAvailableHint")}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState icon={WifiOff} title={t("common.notSaved")} hint={t("common.notSavedHint")} />
    );
  }
  if (!query.isError) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState icon={CircleAlert} title={t("common.couldNotLoad")} hint={query.error.message}>
      <Button
        look="quiet"
        label={t("common.retry")}
        isBusy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
};

export default Loaded;
