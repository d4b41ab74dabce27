import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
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
  const { selectChoice, onDismissed } = useDeferredChoice({
    onClose: sheetProps.onClose,
    onChoose: (item) => item.onPress(),
  });

  return (
    <Sheet {...sheetProps} onDismissed={onDismissed}>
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
            onPress={() => selectChoice(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
