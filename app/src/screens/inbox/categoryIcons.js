import Building from "lucide-react-native/icons/building";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Gift from "lucide-react-native/icons/gift";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Tag from "lucide-react-native/icons/tag";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";

export const CATEGORY_ICONS = {
  alerts: TriangleAlert,
  payments: IndianRupee,
  progress: Building,
  documents: FolderOpen,
  tickets: MessageCircle,
  notices: Megaphone,
  visitors: Users,
  offers: Tag,
  events: CalendarDays,
  rewards: Gift,
};
