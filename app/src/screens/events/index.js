import CalendarDays from "lucide-react-native/icons/calendar-days";
import EventScreen from "./EventScreen";
import EventsScreen from "./EventsScreen";

export default {
  screens: {
    Events: { component: EventsScreen, path: "events" },
    Event: { component: EventScreen, path: "events/:eventId" },
  },
  shortcuts: [{ screen: "Events", label: "events.title", icon: CalendarDays, order: 60 }],
};
