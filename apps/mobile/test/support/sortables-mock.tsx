import { View } from 'react-native';

// The library needs shared values and frame callbacks, which the Reanimated
// mock of expo-router's testing library lacks.

/** Takes the event `drop` with `{ fromIndex, toIndex }`. */
function Grid({ data, keyExtractor = ({ id }) => id, renderItem, onDragEnd }) {
  function handleDrop({ fromIndex, toIndex }) {
    const sortedData = [...data];
    sortedData.splice(toIndex, 0, ...sortedData.splice(fromIndex, 1));
    onDragEnd({ fromIndex, toIndex, data: sortedData });
  }

  return (
    <View testID="SortableGrid" onDrop={handleDrop}>
      {data.map((item, index) => (
        <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>
      ))}
    </View>
  );
}

export default { Grid, Handle: View };
