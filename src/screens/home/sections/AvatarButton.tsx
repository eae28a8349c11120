import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/Text';
import { useUser } from '@/data/ledger';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, size } from '@/themes/tokens';

export function AvatarButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  const [initial] = (displayName ?? email).toUpperCase();
  return (
    <Pressable
      role="button"
      aria-label="Settings"
      onPress={() => navigation.navigate('Settings')}
      style={({ pressed }) => [styles.avatar, pressed && styles.pressed]}
    >
      <Text variant="rowAmount" color="brandText" allowFontScaling={false}>
        {initial}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderWidth: borderWidth.ring,
    borderRadius: radius.pill,
    borderColor: colors.brand,
    backgroundColor: colors.panelTile,
  },
  pressed: { opacity: opacity.pressed },
}));
