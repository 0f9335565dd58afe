import { Button, Typography } from "@mui/material";
import { Title } from "react-admin";
import { Link } from "react-router-dom";
import { Nothing } from "../kit/text.jsx";

const DeadEnd = ({ title, children }) => (
  <Nothing>
    <Title title={title} />
    <Typography variant="h6" component="h2" color="textPrimary">
      {title}
    </Typography>
    <p>{children}</p>
    <Button component={Link} to="/" variant="outlined">
      Go to waiting work
    </Button>
  </Nothing>
);

export const NoSuchPage = () => (
  <DeadEnd title="No such page">Check the link, or choose a page from the menu.</DeadEnd>
);

export const NotAllowed = () => (
  <DeadEnd title="Not available">This page is for another role. An admin can change yours.</DeadEnd>
);

export const Crashed = () => (
  <DeadEnd title="Something went wrong">
    This page could not be shown. Reload it to try again.
  </DeadEnd>
);
