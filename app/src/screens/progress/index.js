import MilestoneScreen from "./MilestoneScreen";
import ProgressCard from "./ProgressCard";
import ProgressScreen from "./ProgressScreen";

export default {
  screens: {
    Progress: { component: ProgressScreen, path: "progress" },
    Milestone: { component: MilestoneScreen, path: "progress/:milestoneId" },
  },
  homeCards: [{ name: "progress", order: 30, component: ProgressCard }],
};
