import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Stack from './Stack';

/** @param {object} [props.action] The props of a link button at the end. */
export default function SectionHeader({ title, action }) {
  return (
    <Stack isRow style={styles.header}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action ? <Button variant="link" {...action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  title: { flex: 1 },
});
