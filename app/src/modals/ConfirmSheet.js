import AppText from "../components/AppText";
import Button from "../components/Button";
import Sheet from "./Sheet";

/** Asks before something that is hard to undo. Other props go to its button. */
const ConfirmSheet = ({ title, text, onClose, ...button }) => (
  <Sheet title={title} onClose={onClose} footer={<Button look="danger" {...button} />}>
    <AppText tone="neutral">{text}</AppText>
  </Sheet>
);

export default ConfirmSheet;
