import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useSession } from './appContext';
import { goBack } from './navigation';

/** The large title of a tab, followed by the Lock button and `children`. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Header title={title} isLarge>
      <IconButton icon={Lock} label={t('common.lockVault')} onPress={() => void session.lockVault('user')} />
      {children}
    </Header>
  );
}

interface NavigationHeaderProps {
  title?: string;
  /** `close` is for forms and flows. */
  kind?: 'back' | 'close';
  onLeave?: () => void;
  children?: ReactNode;
}

export function NavigationHeader({
  title,
  kind = 'back',
  onLeave = goBack,
  children,
}: NavigationHeaderProps) {
  const { t } = useTranslation();
  const leading = (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      isDirectional
      label={t(`common.${kind}`)}
      onPress={onLeave}
    />
  );
  return (
    <Header title={title} leading={leading}>
      {children}
    </Header>
  );
}
