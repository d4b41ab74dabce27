import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { applyOpacity, COLORS, TINT_OPACITY } from '../../constants/theme';

/** The unchanged, added and removed words of one block. It goes inside an AppText. */
export default function ChangedText({ parts }) {
  return parts.map(({ text, status }, index) => (
    <Fragment key={index}>
      {status === 'added' && parts[index - 1]?.status === 'removed' ? ' ' : null}
      <Text style={styles[status]}>{text}</Text>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  added: { color: COLORS.success, backgroundColor: applyOpacity(COLORS.success, TINT_OPACITY) },
  removed: {
    color: COLORS.danger,
    backgroundColor: applyOpacity(COLORS.danger, TINT_OPACITY),
    textDecorationLine: 'line-through',
  },
});
