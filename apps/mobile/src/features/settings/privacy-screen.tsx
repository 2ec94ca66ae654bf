import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { PolicyScreen, type PolicySection } from './policy-screen';

const SECTIONS: PolicySection[] = [
  {
    icon: EyeOff,
    title: 'No ads, no tracking',
    text: "We don't sell your data, show ads or use third-party analytics. The app never connects to your bank.",
  },
  {
    icon: Database,
    title: 'What we store',
    text: 'Your email address, what you enter or ask, your receipts and PDFs, your passkeys and your plan. Photos lose their location data, and recordings are deleted once transcribed.',
  },
  {
    icon: Sparkles,
    title: 'Never used to train AI',
    text: 'Documents, recordings and questions are read on our own servers. No AI company receives them.',
  },
  {
    icon: Users,
    title: 'Who else is involved',
    text: 'Our email provider delivers your sign-in codes. Apple or Google handles payments, so we never see your card.',
  },
  {
    icon: Lock,
    title: 'Encrypted',
    text: 'Everything is encrypted in transit, and so is the copy of your history on this phone.',
  },
  {
    icon: Trash,
    title: 'Yours to take or delete',
    text: 'Export your transactions on any plan. Delete everything, in Settings, erases your account and all its data at once.',
  },
];

export function PrivacyScreen(): ReactNode {
  return <PolicyScreen title="Privacy" sections={SECTIONS} />;
}
