import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Loaded from "../../components/Loaded";
import SectionTitle from "../../components/SectionTitle";
import StatusPill from "../../components/StatusPill";
import usePagedList from "../../hooks/usePagedList";
import EntryTile from "./EntryTile";

const Entries = ({ path, isOpen }) => {
  const { t } = useTranslation();
  const query = usePagedList(`${path}/entries`);

  function grid({ items }) {
    if (items.length === 0) {
      return (
        <AppText tone="muted">{t(isOpen ? "events.noEntries" : "events.hadNoEntries")}</AppText>
      );
    }
    const photoUrls = items.map((entry) => entry.photoUrl);
    return (
      <View className="-mx-1 mt-1 flex-row flex-wrap">
        {items.map(({ id, isMine }, index) => (
          <View key={id} className="w-1/2 p-1">
            <EntryTile
              label={isMine ? t("events.myEntry") : t("events.entry", { number: index + 1 })}
              photoUrls={photoUrls}
              index={index}
            >
              {isMine && <StatusPill tone="good" label={t("events.myEntry")} />}
            </EntryTile>
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionTitle>{t("events.entries")}</SectionTitle>
      <Loaded query={query}>{grid}</Loaded>
      {query.hasNextPage && (
        <Button
          look="link"
          label={t("events.moreEntries")}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};

export default Entries;
