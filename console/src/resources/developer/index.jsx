import Bank from "@mui/icons-material/AccountBalanceOutlined";
import { Alert, Card, Stack, Typography } from "@mui/material";
import { developerInput } from "@portal/domain/accounts";
import { TextInput, Title } from "react-admin";
import { ActionButton } from "../../kit/ActionButton.jsx";
import { useApi } from "../../kit/hooks.js";
import { Loaded } from "../../kit/Loaded.jsx";
import { SideBySide } from "../ledger/parts.jsx";
import { ProjectAccounts } from "./ProjectAccounts.jsx";

const LABELS = {
  name: "Legal name",
  address: "Address",
  gstin: "GSTIN",
  signatory: "Signatory",
  phone: "Phone",
  email: "Email",
};

const Section = ({ title, action, children }) => (
  <Card sx={{ p: 2.5 }}>
    <Stack direction="row" sx={{ mb: 1, justifyContent: "space-between" }}>
      <Typography variant="h6" component="h2">
        {title}
      </Typography>
      {action}
    </Stack>
    {children}
  </Card>
);

const editButton = (details) => (
  <ActionButton
    label="Edit details"
    submitLabel="Save"
    variant="outlined"
    route="PUT /staff/developer"
    schema={developerInput}
    defaults={details ?? {}}
    done="Details saved. Receipts already issued do not change"
  >
    {Object.entries(LABELS).map(([source, label]) => (
      <TextInput key={source} source={source} label={label} multiline={source === "address"} />
    ))}
  </ActionButton>
);

const Details = ({ details }) =>
  details ? (
    <SideBySide component="dl">
      {Object.entries(LABELS).map(([name, label]) => (
        <div key={name}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" sx={{ mb: 1.5 }}>
            {details[name] ?? "Not given"}
          </Typography>
        </div>
      ))}
    </SideBySide>
  ) : (
    <Alert severity="warning">
      Enter these before the first payment. A receipt cannot be changed once it is issued.
    </Alert>
  );

function DeveloperPage() {
  const query = useApi("/staff/developer");
  return (
    <Stack useFlexGap spacing={3} sx={{ mt: 2 }}>
      <Title title="Developer and bank" />
      <Loaded query={query}>
        {({ details, projects }) => (
          <>
            <Section title="Printed on receipts and letters" action={editButton(details)}>
              <Details details={details} />
            </Section>
            <Section title="Bank accounts and receipt numbers">
              <ProjectAccounts projects={projects} />
            </Section>
          </>
        )}
      </Loaded>
    </Stack>
  );
}

export default {
  pages: [
    {
      path: "/developer",
      component: DeveloperPage,
      needs: "GET /staff/developer",
      menu: { group: "Settings", order: 10, label: "Developer and bank", icon: Bank },
    },
  ],
};
