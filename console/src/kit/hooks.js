import { useMutation, useQuery } from "@tanstack/react-query";
import { useGetIdentity, useLogoutIfAccessDenied, useNotify, useRefresh } from "react-admin";
import { callApi, queryString } from "../api.js";

/** A GET that is not a plain record list. */
export function useApi(url, params = {}, options = {}) {
  const leaveIfSignedOut = useLogoutIfAccessDenied();
  return useQuery({
    queryKey: [url, params],
    queryFn: () =>
      callApi("GET", `${url}?${queryString(params)}`).catch((error) => {
        leaveIfSignedOut(error);
        throw error;
      }),
    ...options,
  });
}

/** A write with no form. `done(answer)` gives its confirmation. */
export function useOneClick(write, done) {
  const [notify, refresh] = [useNotify(), useRefresh()];
  return useMutation({
    mutationFn: write,
    onSuccess: (answer) => notify(done(answer), { type: "success" }),
    onError: (error) => notify(error.message, { type: "error" }),
    onSettled: () => refresh(),
  });
}

/** Says whether this role may call a route, written as the server has it: "POST /staff/x/:id/y". */
export function useCanCall() {
  const { identity } = useGetIdentity();
  return (route) => !route || Boolean(identity?.routes.includes(route));
}
