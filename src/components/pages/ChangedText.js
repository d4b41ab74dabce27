import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { applyOpacity, COLORS, TINT_OPACITY } from '../../constants/theme';

/** The unchanged, added and removed words of one block. It goes inside an AppText. */
export default function ChangedText({ parts }) {
  return parts.map(({ text, status }, index) => {
    // The spaces around changed words stay plain. A change of spaces alone is still marked.
    const words = text.trim() || text;
    const [leadingSpace, trailingSpace] = text.split(words);
    const isReplacement = status === 'added' && parts[index - 1]?.status === 'removed';
    return (
      <Fragment key={index}>
        {leadingSpace || (isReplacement ? ' ' : null)}
        <Text style={styles[status]}>{words}</Text>
        {trailingSpace}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  added: { color: COLORS.success, backgroundColor: applyOpacity(COLORS.success, TINT_OPACITY) },
  removed: {
    color: COLORS.danger,
    backgroundColor: applyOpacity(COLORS.danger, TINT_OPACITY),
    textDecorationLine: 'line-through',
  },
});
