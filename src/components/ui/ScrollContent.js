import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useRefreshControl } from '../../hooks/useRefreshControl';

/** The scrolling body of a Screen or Sheet: a column with gutters. `onRefresh` adds pull to refresh. */
export default function ScrollContent({ onRefresh, contentStyle, ...scrollViewProps }) {
  const refreshControl = useRefreshControl(onRefresh);
  const focusScrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
      {...focusScrollProps}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
});
