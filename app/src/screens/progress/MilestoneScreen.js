import { radii } from "@portal/domain/look";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Photo from "../../components/Photo";
import RecordList from "../../components/RecordList";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import usePagedList from "../../hooks/usePagedList";

const MilestoneScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = usePagedList(
    `${useAccount().unit.path}/milestones/${route.params.milestoneId}/updates`,
  );
  return (
    <Screen title={t("progress.title")}>
      <RecordList
        query={query}
        skeleton="photos"
        empty={{ icon: Images, title: t("progress.noUpdates"), hint: t("progress.noUpdatesHint") }}
        renderItem={({ caption, photoUrls }) => (
          <View className="gap-2 py-3">
            {photoUrls.map((url) => (
              <Photo
                key={url}
                fileUrl={url}
                label={caption}
                style={{ aspectRatio: 4 / 3, borderRadius: radii.photo }}
              />
            ))}
            <AppText>{caption}</AppText>
          </View>
        )}
      />
    </Screen>
  );
};

export default MilestoneScreen;
