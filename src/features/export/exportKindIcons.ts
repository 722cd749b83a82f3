import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const EXPORT_KIND_ICONS = { passwords: KeyRound, codes: ShieldCheck, notes: NotebookText };
