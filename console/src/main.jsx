import { createRoot } from "react-dom/client";
import { Console } from "./shell/Console.jsx";

createRoot(document.getElementById("root")).render(<Console />);
