import Car from "lucide-react-native/icons/car";
import EditVehicleScreen from "./EditVehicleScreen";
import VehicleForm from "./VehicleForm";
import VehiclesScreen from "./VehiclesScreen";

export default {
  screens: {
    Vehicles: { component: VehiclesScreen, path: "vehicles" },
    NewVehicle: { component: VehicleForm, path: "new-vehicle" },
    EditVehicle: { component: EditVehicleScreen, path: "vehicles/:vehicleId" },
  },
  shortcuts: [
    {
      screen: "Vehicles",
      label: "vehicles.title",
      icon: Car,
      order: 45,
      when: (unit) => unit.role === "resident",
    },
  ],
};
