import { useTranslation } from "react-i18next";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import VehicleForm from "./VehicleForm";

const EditVehicleScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = useServerData(`${useAccount().unit.path}/vehicles`, {
    select: ({ items }) => items.find(({ id }) => id === params.vehicleId) ?? null,
  });
  if (query.data) return <VehicleForm navigation={navigation} vehicle={query.data} />;
  return (
    <Screen title={t("vehicles.edit")}>
      <Loaded query={query} />
    </Screen>
  );
};

export default EditVehicleScreen;
