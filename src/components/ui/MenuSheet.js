import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Row from './Row';
import Sheet from './Sheet';

/**
 * A list of actions. The chosen one runs after the sheet has gone, so it may open another sheet
 * or a system picker. Falsy items are skipped.
 *
 * @param {{ label: string, onPress: () => void, icon?: Function, tint?: string, description?: string,
 *   isDestructive?: boolean, isSelected?: boolean, isDisabled?: boolean,
 *   requiresConnection?: boolean }[]} props.items
 */
export default function MenuSheet({ items, ...sheetProps }) {
  const chosenItemRef = useRef(null);

  function chooseItem(item) {
    chosenItemRef.current = item;
    sheetProps.onClose();
  }

  function runChosenItem() {
    const item = chosenItemRef.current;
    chosenItemRef.current = null;
    item?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenItem}>
      <View>
        {items.filter(Boolean).map((item, index) => (
          <Row
            key={index}
            label={item.label}
            title={item.label}
            titleColor={item.isDestructive ? COLORS.danger : undefined}
            subtitle={item.description}
            icon={item.icon}
            tint={item.isDestructive ? COLORS.danger : item.tint}
            trailing={item.isSelected ? <Check size={20} color={COLORS.accent} /> : null}
            aria-selected={item.isSelected}
            isDisabled={item.isDisabled}
            requiresConnection={item.requiresConnection}
            onPress={() => chooseItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
