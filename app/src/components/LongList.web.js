import { FlatList } from "react-native";

// FlashList moves recycled rows without reordering the page, so Tab and screen readers would meet
// them out of order.
const LongList = ({ getItemType, maintainVisibleContentPosition, ...rest }) => (
  <FlatList windowSize={11} maxToRenderPerBatch={1} updateCellsBatchingPeriod={8} {...rest} />
);

export default LongList;
