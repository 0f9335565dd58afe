import { useSyncExternalStore } from "react";
import { credentials } from "../services/credentials";

const useCredentials = () => useSyncExternalStore(credentials.subscribe, credentials.get);

export default useCredentials;
