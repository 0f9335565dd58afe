import Tag from "lucide-react-native/icons/tag";
import { useTranslation } from "react-i18next";
import RecordList from "../../components/RecordList";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import OfferCard from "./OfferCard";

const OffersScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/offers`);
  // The offer that a notification named comes first.
  const isNamed = ({ id }) => id === route.params?.offerId;
  const select = ({ items, launches }) => [
    ...items.filter(isNamed),
    ...items.filter((offer) => !isNamed(offer)),
    ...launches.map(({ name, ...launch }) => ({ ...launch, title: name, isLaunch: true })),
  ];
  return (
    <Screen title={t("offers.title")}>
      <RecordList
        query={query}
        select={select}
        skeleton="summary"
        empty={{ icon: Tag, title: t("offers.none"), hint: t("offers.noneHint") }}
        renderItem={(offer) => <OfferCard offer={offer} />}
      />
    </Screen>
  );
};

export default OffersScreen;
