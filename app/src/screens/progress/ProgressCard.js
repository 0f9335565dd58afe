import { radii } from "@portal/domain/look";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Meter from "../../components/Meter";
import Photo from "../../components/Photo";
import { openScreen } from "../../navigation/openScreen";

const ProgressCard = ({ data: { overallPercent, latest } }) => {
  const { t } = useTranslation();
  return (
    <Card className="gap-3" onPress={() => openScreen("Progress")}>
      {latest?.photoUrls[0] && (
        <Photo
          fileUrl={latest.photoUrls[0]}
          label={latest.milestoneTitle}
          style={{ aspectRatio: 16 / 10, borderRadius: radii.field }}
        />
      )}
      <AppText variant="header">{t("progress.percent", { percent: overallPercent })}</AppText>
      <Meter share={overallPercent / 100} />
      <AppText tone="muted">{latest?.caption ?? t("progress.noUpdates")}</AppText>
    </Card>
  );
};

export default ProgressCard;
