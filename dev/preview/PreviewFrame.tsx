import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isRightToLeftLanguage } from '../../src/i18n/languages';
import { useResolvedTheme } from '../../src/ui/theme';
import { DeviceControls } from './DeviceControls';
import { MediaControls } from './MediaControls';
import { NotificationControls } from './NotificationControls';
import type { PreviewProps } from './previewProps';
import { ScannerControls } from './ScannerControls';
import { VaultControls } from './VaultControls';

function StatusBarClock({ standIns }: PreviewProps) {
  const [timeMs, setTimeMs] = useState(standIns.clock.getCurrentTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(standIns.clock.getCurrentTimeMs()), 1000);
    return () => clearInterval(timer);
  }, [standIns]);
  return new Date(timeMs).toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}

/** Draws the phone around the app, and the controls that play the device beside it. */
export function PreviewFrame({ children, ...props }: PreviewProps & { children: ReactNode }) {
  const { i18n } = useTranslation();
  const themePreference = useStore(props.session.meta.state, (values) => values.theme);
  const { colors } = useResolvedTheme(themePreference);
  // react-native-web takes the layout direction from this attribute.
  const directionProps = { dir: isRightToLeftLanguage(i18n.language) ? 'rtl' : 'ltr', lang: i18n.language };
  return (
    <div className="preview">
      <main id="phone" style={{ background: colors.background, color: colors.text }}>
        <div className="status-bar" aria-hidden>
          <StatusBarClock {...props} />
        </div>
        <View {...directionProps} style={{ flex: 1 }}>
          {children}
        </View>
      </main>
      <aside className="controls">
        <h1>Secure Notes preview</h1>
        <p>This browser preview stands in for a phone. It is no place for real secrets.</p>
        <VaultControls {...props} />
        <DeviceControls {...props} />
        <ScannerControls {...props} />
        <MediaControls {...props} />
        <NotificationControls {...props} />
      </aside>
    </div>
  );
}
