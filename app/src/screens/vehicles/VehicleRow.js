import Car from "lucide-react-native/icons/car";
import Motorbike from "lucide-react-native/icons/motorbike";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";

const ICONS = { car: Car, twoWheeler: Motorbike };

const VehicleRow = ({ vehicle: { plate, type, make, colour }, ...row }) => {
  const { t } = useTranslation();
  const detail = [t(`vehicles.types.${type}`), make, colour].join(" · ");
  return <Row icon={ICONS[type]} label={plate} detail={detail} {...row} />;
};

export default VehicleRow;
