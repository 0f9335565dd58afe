import Photo from "../../components/Photo";
import Tappable from "../../components/Tappable";
import { FILL_PARENT } from "../../constants/layout";
import { openScreen } from "../../navigation/openScreen";

/** One of `photoUrls` as a square, which opens them all in the gallery. */
const EntryTile = ({ label, photoUrls, index = 0, caption, children }) => (
  <Tappable
    aria-label={label}
    onPress={() => openScreen("Gallery", { photoUrls, index, caption })}
    className="aspect-square justify-end overflow-hidden rounded-field p-2"
  >
    <Photo fileUrl={photoUrls[index]} label={label} style={FILL_PARENT} />
    {children}
  </Tappable>
);

export default EntryTile;
