import { ScrollView, StyleSheet } from 'react-native';

import useLiveQuery from '../../Hooks/useLiveQuery';
import { SPACING } from '../../Themes/metrics';
import Chip from './Chip';

/** Local names already on the phone that match `text`, in one scrolling line. */
const NameSuggestions = ({ text, onSelect }) => {
  const { data: names = [] } = useLiveQuery(
    ({ plants }) => plants.suggestNames(text),
    [text],
  );

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      {names
        .filter(name => name !== text.trim())
        .map(name => (
          <Chip
            key={name}
            icon="history"
            label={name}
            onPress={() => onSelect(name)}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default NameSuggestions;
