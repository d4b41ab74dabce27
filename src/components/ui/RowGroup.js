import { Children } from 'react';
import { View } from 'react-native';
import RowFrame from './RowFrame';

/** A card of a few rows with dividers. A list that can grow belongs in PagedList. */
export default function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}
