import HardHat from "lucide-react-native/icons/hard-hat";
import { useTranslation } from "react-i18next";
import RecordList from "../../components/RecordList";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import OverallCard from "./OverallCard";
import TimelineItem from "./TimelineItem";

const withNeighbours = ({ items }) =>
  items.map((milestone, at) => ({
    ...milestone,
    previousStatus: items[at - 1]?.status,
    isLast: at === items.length - 1,
  }));

const ProgressScreen = () => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/milestones`);
  return (
    <Screen title={t("progress.title")}>
      <RecordList
        query={query}
        select={withNeighbours}
        skeleton="summary"
        empty={{
          icon: HardHat,
          title: t("progress.noMilestones"),
          hint: t("progress.noMilestonesHint"),
        }}
        header={(data) => <OverallCard {...data} />}
        renderItem={(milestone) => <TimelineItem milestone={milestone} />}
      />
    </Screen>
  );
};

export default ProgressScreen;
