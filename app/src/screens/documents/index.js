import FolderOpen from "lucide-react-native/icons/folder-open";
import DocumentsScreen from "./DocumentsScreen";
import KeptPapersReview from "./KeptPapersReview";
import ViewerScreen from "./ViewerScreen";

export default {
  screens: {
    Documents: { component: DocumentsScreen, path: "documents" },
    Viewer: { component: ViewerScreen, path: "view" },
  },
  shortcuts: [
    {
      screen: "Documents",
      label: "documents.title",
      icon: FolderOpen,
      order: 30,
      when: (unit) => unit.role === "resident" && unit.relation === "owner",
    },
  ],
  overlays: [KeptPapersReview],
};
