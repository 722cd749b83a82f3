import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Folder from 'lucide-react-native/icons/folder';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';

/** By record type name. */
export const TYPE_ICONS = {
  note: NotebookText,
  noteVersion: NotebookText,
  attachment: Image,
  entry: KeyRound,
  otpAccount: ShieldCheck,
  task: CircleCheckBig,
  folder: Folder,
  category: Tag,
};

export const KIND_ICONS = {
  ...TYPE_ICONS,
  login: KeyRound,
  card: CreditCard,
  identity: IdCard,
  trashed: Trash,
};
