import { drawReceipt } from "./pdf.js";
import { routes } from "./routes.js";

export default { routes, fileMakers: { receipt: drawReceipt } };
