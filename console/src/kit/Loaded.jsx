import { Alert, Button, LinearProgress } from "@mui/material";

export const Failure = ({ error, refetch }) => (
  <Alert
    severity="error"
    sx={{ my: 1 }}
    action={
      <Button size="small" color="inherit" onClick={() => refetch()}>
        Try again
      </Button>
    }
  >
    {error.status === 404 ? "This does not exist. It may have been deleted." : error.message}
  </Alert>
);

/** A refresh that fails leaves the last answer in place, so nothing half typed is lost. */
export const Loaded = ({ query: { data, error, refetch }, children }) => (
  <>
    {error && <Failure error={error} refetch={refetch} />}
    {data !== undefined && children(data)}
    {data === undefined && !error && (
      <LinearProgress aria-label="Loading" sx={{ my: 3, minWidth: 120 }} />
    )}
  </>
);

/** For react-admin's queries, whose failure would otherwise be a passing toast or a redirect. */
export const FAILS_IN_PLACE = { onError: () => {} };
