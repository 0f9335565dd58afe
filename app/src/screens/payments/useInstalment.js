import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";

/** One instalment, out of the schedule, so that it opens at once and works offline. */
const useInstalment = (instalmentId) =>
  useServerData(`${useAccount().unit.path}/instalments`, {
    select: ({ items }) => items.find(({ id }) => id === instalmentId) ?? null,
  });

export default useInstalment;
