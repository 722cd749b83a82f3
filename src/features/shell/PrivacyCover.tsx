import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../ui/AppIcon';
import { useTheme } from '../../ui/theme';
import { useSessionState } from './appContext';

export function useIsCovered(): boolean {
  return useSessionState(
    ({ status, lifecycleState }) =>
      lifecycleState !== 'active' || status === 'locking' || status === 'starting',
  );
}

/** Hides the screen in the app switcher and while a lock finishes. */
export function PrivacyCover() {
  const { colors } = useTheme();
  return (
    <View testID="privacy-cover" style={[styles.cover, { backgroundColor: colors.background }]}>
      <AppIcon size={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
