import Button from "../../components/Button";

/** Taller than usual: a guard stands, and taps with the hand that holds the phone. */
const GateButton = (props) => <Button className="min-h-16" {...props} />;

export default GateButton;
