import { useQuery } from "@tanstack/react-query";
import { useGetIdentity } from "react-admin";
import { callApi, queryString } from "../api.js";

/** A GET that is not a plain record list. */
export const useApi = (url, params = {}, options = {}) =>
  useQuery({
    queryKey: [url, params],
    queryFn: () => callApi("GET", `${url}?${queryString(params)}`),
    ...options,
  });

/** Says whether this role may call a route, written as the server has it: "POST /staff/x/:id/y". */
export function useCanCall() {
  const { identity } = useGetIdentity();
  return (route) => !route || Boolean(identity?.routes.includes(route));
}
