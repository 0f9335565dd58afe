import { Alert, Button, LinearProgress } from "@mui/material";

export function Loaded({ query, children }) {
  if (query.error) {
    return (
      <Alert
        severity="error"
        action={
          <Button color="inherit" onClick={() => query.refetch()}>
            Try again
          </Button>
        }
      >
        {query.error.message}
      </Alert>
    );
  }
  return query.data === undefined ? (
    <LinearProgress aria-label="Loading" sx={{ my: 3 }} />
  ) : (
    children(query.data)
  );
}
