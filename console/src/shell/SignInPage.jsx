import { Alert, Box, Button, Card, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { Form, PasswordInput, TextInput, useLogin } from "react-admin";
import icon from "../../../server/public/icon.svg";
import { useApi } from "../kit/hooks.js";
import { DemoBadge } from "./DemoBadge.jsx";

function DemoAccounts({ onChoose }) {
  const { data } = useApi("/demo/staff");
  return (
    <Stack direction="row" sx={{ flexWrap: "wrap", alignItems: "center" }}>
      <Typography variant="body2">Try it as</Typography>
      {data?.items.map(({ role, email }) => (
        <Button
          key={role}
          size="small"
          onClick={() => onChoose({ email, password: data.password })}
        >
          {role}
        </Button>
      ))}
    </Stack>
  );
}

export function SignInPage() {
  const login = useLogin();
  const { data: about } = useApi("/about");
  const { mutate, error, isPending } = useMutation({ mutationFn: (values) => login(values) });
  return (
    <Box
      component="main"
      sx={{ minHeight: "100vh", display: "grid", placeItems: "center", fontFamily: "system-ui" }}
    >
      <Card component={Stack} spacing={2} sx={{ width: 360, p: 4, alignItems: "start" }}>
        <img src={icon} alt="" width={48} />
        <Typography variant="h5" component="h1">
          Staff console
        </Typography>
        <DemoBadge />
        <Form onSubmit={(values) => mutate(values)}>
          <TextInput source="email" type="email" autoComplete="username" autoFocus />
          <PasswordInput source="password" autoComplete="current-password" />
          {error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {error.message}
            </Alert>
          )}
          <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
            Sign in
          </Button>
        </Form>
        {about?.isDemo && <DemoAccounts onChoose={mutate} />}
      </Card>
    </Box>
  );
}
