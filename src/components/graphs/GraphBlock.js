import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useEditor } from '../editor/EditorContext';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import AxisChart from './AxisChart';
import PieChart from './PieChart';

export default function GraphBlock({ block: { id, chartType, points } }) {
  const { canEdit, openGraph } = useEditor();
  const Chart = chartType === 'pie' ? PieChart : AxisChart;
  return (
    <Card>
      {points.some(({ label, value }) => label || value) ? (
        <Chart points={points} chartType={chartType} />
      ) : (
        <AppText variant="caption" isCentered>
          This graph has no values yet.
        </AppText>
      )}
      {canEdit ? (
        <Button
          variant="link"
          label="Edit values"
          onPress={() => openGraph(id)}
          style={styles.button}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
