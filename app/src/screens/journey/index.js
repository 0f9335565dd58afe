import Route from "lucide-react-native/icons/route";
import InspectionScreen from "./InspectionScreen";
import JourneyCard from "./JourneyCard";
import JourneyScreen from "./JourneyScreen";

export default {
  screens: {
    Journey: { component: JourneyScreen, path: "journey" },
    Inspection: { component: InspectionScreen, path: "journey/inspection" },
  },
  homeCards: [{ name: "journey", order: 10, component: JourneyCard }],
  shortcuts: [
    {
      screen: "Journey",
      label: "journey.shortcut",
      icon: Route,
      order: 10,
      when: (unit) => unit.role === "resident" && unit.relation === "owner",
    },
  ],
};
