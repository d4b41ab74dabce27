import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../../constants/theme';
import { matchesSearch } from '../../utils/text';

/** Colours the words of `text` that contain a word of `query`. It goes inside an AppText. */
export default function HighlightedText({ text, query }) {
  const queryWords = query.split(/\s+/).filter(Boolean);
  return text.split(/(\s+)/).map((word, index) =>
    queryWords.some((queryWord) => matchesSearch(word, queryWord)) ? (
      <Text key={index} style={styles.match}>
        {word}
      </Text>
    ) : (
      word
    )
  );
}

const styles = StyleSheet.create({
  match: { color: COLORS.highlight },
});
