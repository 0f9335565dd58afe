import { dayLabel } from "@portal/domain/dates";
import { colours } from "@portal/domain/look";
import HardHat from "lucide-react-native/icons/hard-hat";
import { useTranslation } from "react-i18next";
import { Circle } from "react-native-progress";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import RecordList from "../../components/RecordList";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import StatusPill from "../../components/StatusPill";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";

const ProgressScreen = () => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/milestones`);
  return (
    <Screen title={t("progress.title")}>
      <RecordList
        query={query}
        skeleton="summary"
        empty={{
          icon: HardHat,
          title: t("progress.noMilestones"),
          hint: t("progress.noMilestonesHint"),
        }}
        header={({ overallPercent }) => (
          <Card className="mb-3 flex-row items-center gap-4">
            <Circle
              size={80}
              progress={overallPercent / 100}
              color={colours.accent}
              animated={false}
              showsText
              formatText={() => `${overallPercent}%`}
            />
            <AppText variant="header">{t("progress.overall")}</AppText>
          </Card>
        )}
        renderItem={({ id, title, status, plannedDate, actualDate }) => (
          <Row
            label={title}
            detail={t(actualDate ? "progress.completed" : "progress.planned", {
              day: dayLabel(actualDate ?? plannedDate),
            })}
            trailing={<StatusPill status={status} />}
            onPress={() => openScreen("Milestone", { milestoneId: id })}
          />
        )}
      />
    </Screen>
  );
};

export default ProgressScreen;
