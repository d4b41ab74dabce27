import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import UploadStatusChip from './UploadStatusChip';

/** Why an upload was refused. It sits below its row, where it is a control of its own. */
export default function UploadProblem({ upload }) {
  return upload.problem ? (
    <View style={styles.problem}>
      <UploadStatusChip upload={upload} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  problem: { paddingLeft: 52, paddingBottom: SPACING.md },
});
