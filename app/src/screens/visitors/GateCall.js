import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { POLL_INTERVAL } from "../../constants/settings";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import Sheet from "../../modals/Sheet";
import WaitingVisitor from "./WaitingVisitor";

/** Rises over any screen while someone waits at the gate of any of this person's homes. */
const GateCall = () => {
  const { t } = useTranslation();
  const { units } = useAccount();
  const [closedIds, setClosedIds] = useState([]);
  const isResident = units.some(({ role }) => role === "resident");
  const { data, isFetchedAfterMount, isSuccess } = useServerData(
    isResident && "/me/waiting-visitors",
    {
      refetchOnMount: "always",
      refetchInterval: ({ state }) => state.data?.items.length > 0 && POLL_INTERVAL,
    },
  );
  // Whoever was waiting when the app last ran has probably gone.
  const isCurrent = isFetchedAfterMount && isSuccess;
  const waiting = isCurrent ? data.items.filter(({ id }) => !closedIds.includes(id)) : [];
  const isOpen = waiting.length > 0;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function placeOf({ unitId, unitLabel }) {
    const unit = units.length > 1 && units.find(({ id }) => id === unitId);
    return unit && `${unitLabel}, ${unit.projectName}`;
  }

  if (!isOpen) return null;
  return (
    <Sheet
      title={t("visitors.atGate")}
      onClose={() => setClosedIds(data.items.map(({ id }) => id))}
    >
      {waiting.map((visitor) => (
        <WaitingVisitor key={visitor.id} visitor={visitor} place={placeOf(visitor)} />
      ))}
    </Sheet>
  );
};

export default GateCall;
