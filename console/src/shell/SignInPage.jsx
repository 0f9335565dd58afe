import { Alert, Box, Button, Card, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Form, useLogin } from "react-admin";
import icon from "../../../server/public/icon.svg";
import { callApi } from "../api.js";
import { checkedBy } from "../kit/formPages.jsx";
import { useApi } from "../kit/hooks.js";
import { DemoBadge } from "./DemoBadge.jsx";
import { SIGN_IN_STEPS } from "./signInSteps.jsx";

const FIRST_STEP = { next: "password" };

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
  const [step, setStep] = useState(FIRST_STEP);
  const { title, submitLabel, schema, Inputs } = SIGN_IN_STEPS[step.next];

  const { mutate, error, isPending, reset } = useMutation({
    async mutationFn(values) {
      const sent = { ...step.credentials, ...values };
      const answer = await callApi("POST", "/staff/sign-in", sent);
      if (answer.next === "done") return login();
      const credentials = { email: sent.email, password: sent.newPassword ?? sent.password };
      return setStep({ ...answer, credentials });
    },
  });

  return (
    <Box
      component="main"
      sx={{ minHeight: "100vh", display: "grid", placeItems: "center", fontFamily: "system-ui" }}
    >
      <Card
        component={Stack}
        spacing={2}
        sx={{
          width: 400,
          maxWidth: "100vw",
          boxSizing: "border-box",
          p: 4,
          "& > form": { width: "100%" },
          alignItems: "start",
        }}
      >
        <img src={icon} alt="" width={48} />
        <Typography variant="h5" component="h1">
          {title}
        </Typography>
        <DemoBadge />
        <Form
          key={step.next}
          resolver={checkedBy(schema)}
          noValidate
          onSubmit={(values) => mutate(values)}
        >
          <Inputs step={step} />
          {error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {error.message}
            </Alert>
          )}
          <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
            {submitLabel}
          </Button>
        </Form>
        {step !== FIRST_STEP && (
          <Button color="inherit" fullWidth onClick={() => (setStep(FIRST_STEP), reset())}>
            Start again
          </Button>
        )}
        {about?.isDemo && step === FIRST_STEP && <DemoAccounts onChoose={mutate} />}
      </Card>
    </Box>
  );
}
