import { StyleSheet, View } from 'react-native';
import MiniPlayer from '../components/player/MiniPlayer';
import AppText from '../components/ui/AppText';
import Touchable from '../components/ui/Touchable';
import { AREAS } from '../constants/areas';
import { COLORS, FONTS, RADII, SPACING } from '../constants/theme';

function Tab({ routeName, isSelected, onPress }) {
  const { title, icon: Icon } = AREAS[routeName];
  const color = isSelected ? COLORS.text : COLORS.textMuted;
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon size={20} color={color} />
      </View>
      <AppText color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {title}
      </AppText>
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  return (
    <View>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: SPACING.sm },
  pill: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: COLORS.primary },
  label: { fontFamily: FONTS.medium, fontSize: 10.5, lineHeight: 14 },
});
