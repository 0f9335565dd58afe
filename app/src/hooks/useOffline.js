import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);

const useOffline = () => useSyncExternalStore(subscribe, () => !onlineManager.isOnline());

export default useOffline;
