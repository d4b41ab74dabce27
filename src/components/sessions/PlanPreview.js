import Dot from 'lucide-react-native/icons/dot';
import Info from 'lucide-react-native/icons/info';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

const MARKER_ICONS = { checklist: Square, bullet: Dot, table: Table };

function getListNumber(blocks, index) {
  return blocks[index]?.type === 'numbered' ? getListNumber(blocks, index - 1) + 1 : 0;
}

function BlockMarker({ blocks, index }) {
  const listNumber = getListNumber(blocks, index);
  const Icon = MARKER_ICONS[blocks[index].type] ?? Info;
  return (
    <View style={styles.marker}>
      {listNumber > 0 ? (
        <AppText variant="captionStrong" color={COLORS.primaryText}>
          {listNumber}
        </AppText>
      ) : (
        <Icon size={16} color={COLORS.textMuted} />
      )}
    </View>
  );
}

/** A template's plan as a read-only outline. A table is shown by its column titles. */
export default function PlanPreview({ blocks }) {
  return (
    <Card>
      {blocks.map((block, index) =>
        block.type === 'heading' ? (
          <AppText
            key={block.id}
            role="heading"
            variant="overline"
            style={index > 0 && styles.laterHeading}
          >
            {block.text}
          </AppText>
        ) : (
          <View key={block.id} style={styles.line}>
            <BlockMarker blocks={blocks} index={index} />
            <AppText style={styles.text}>
              {block.text ?? block.columns?.map((column) => column.title).join(' · ')}
            </AppText>
          </View>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  marker: { minWidth: 18, minHeight: 22, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
