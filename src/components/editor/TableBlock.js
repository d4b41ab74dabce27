import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { EMPTY_CELL } from '../../utils/pages/fields';
import { formatCount } from '../../utils/text';
import Button from '../ui/Button';
import { useEditorState } from './EditorContext';
import RichTextField from './RichTextField';

const ROW_BATCH_SIZE = 40;
const MIN_COLUMN_WIDTH = 104;
// Three columns of this width fit a narrow phone without scrolling.
const NARROW_COLUMN_WIDTH = 84;

/** Without a `row`, it shows the column titles. */
const TableRow = memo(function TableRow({ blockId, columns, row, rowNumber, look }) {
  const size = Math.max(look.size - 2, 12);
  const cellLook = { ...look, size, lineSpacing: 1.4, ...(!row && { weight: 'bold' }) };
  return (
    <View style={[styles.row, row ? styles.bodyRow : styles.headerRow]}>
      {columns.map((column, index) => (
        <View key={column.id} style={[styles.cell, index > 0 && styles.laterCell]}>
          <RichTextField
            field={{ blockId, rowId: row?.id, columnId: column.id }}
            richText={row ? (row.cells[column.id] ?? EMPTY_CELL) : { text: column.title }}
            look={cellLook}
            label={
              row
                ? `${column.title || `Column ${index + 1}`}, row ${rowNumber}`
                : `Title of column ${index + 1}`
            }
            placeholder={row ? undefined : 'Column'}
            enterKeyHint="next"
            style={[styles.cellText, { textAlign: column.align }]}
          />
        </View>
      ))}
    </View>
  );
});

export default function TableBlock({ block: { id: blockId, columns, rows }, look }) {
  const [expandedCount, setExpandedCount] = useState(ROW_BATCH_SIZE);
  const selectedRowNumber = useEditorState(
    ({ selection }) => rows.findIndex((row) => row.id === selection?.field.rowId) + 1
  );
  const visibleRows = rows.slice(0, Math.max(expandedCount, selectedRowNumber));
  const rowProps = { blockId, columns, look };
  // iOS keeps the cursor above the keyboard by scrolling the nearest enabled scroll view that has
  // no sideways overflow. That has to be the page, so a table that fits must not scroll.
  const [viewportWidth, setViewportWidth] = useState(0);
  const minGridWidth =
    columns.length * (columns.length > 3 ? MIN_COLUMN_WIDTH : NARROW_COLUMN_WIDTH);

  return (
    <>
      <ScrollView
        horizontal
        scrollEnabled={minGridWidth > viewportWidth}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        keyboardShouldPersistTaps="handled"
        style={styles.frame}
        contentContainerStyle={[styles.grid, { width: minGridWidth }]}
      >
        <TableRow {...rowProps} />
        {visibleRows.map((row, index) => (
          <TableRow key={row.id} row={row} rowNumber={index + 1} {...rowProps} />
        ))}
      </ScrollView>
      {visibleRows.length < rows.length ? (
        <Button
          variant="link"
          label={`Show more of ${formatCount(rows.length, 'row')}`}
          onPress={() => setExpandedCount(visibleRows.length + ROW_BATCH_SIZE)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
  grid: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: COLORS.surfaceRaised },
  bodyRow: { borderTopWidth: 1, borderTopColor: COLORS.border },
  cell: { flex: 1 },
  laterCell: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
  cellText: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
