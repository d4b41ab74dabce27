import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import { getVariant } from '../../utils/variants';
import AppText from './AppText';
import ServerImage from './ServerImage';

/** @param {import('../../api/schema').components['schemas']['UserSummary']} props.user */
export default function Avatar({ user, size = 40, style }) {
  const [initial = ''] = user.displayName;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getVariant(user.id).tint },
        style,
      ]}
    >
      <AppText
        variant="label"
        color={COLORS.background}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {user.avatarPath ? (
        <ServerImage path={user.avatarPath} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
