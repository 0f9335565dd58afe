import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import useCredentials from "./useCredentials";

/** The signed-in `user`, their `units`, and the active `unit` with its API `path`. */
const useAccount = () => {
  const query = useQuery({
    queryKey: ["/me"],
    enabled: Boolean(useCredentials()),
    refetchOnMount: false,
  });
  const activeUnitId = useSelector((state) => state.activeUnitId);
  const { user, units = [] } = query.data ?? {};
  const unit = units.find(({ id }) => id === activeUnitId) ?? units[0];
  return { query, user, units, unit: unit && { ...unit, path: `/units/${unit.id}` } };
};

export default useAccount;
