import { TRIAL_DAYS } from '@expense-tracker/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { PolicyScreen, type PolicySection } from './policy-screen';

const SECTIONS: PolicySection[] = [
  {
    icon: Gift,
    title: 'Trial and free plan',
    text: `A new account has Pro for ${TRIAL_DAYS} days, with no card and no charge at the end. Manual tracking, your full history, the basic dashboard and export stay free.`,
  },
  {
    icon: RefreshCw,
    title: 'Pro renews automatically',
    text: 'Your App Store or Google Play account is charged when you confirm, then each month or year, unless you cancel at least 24 hours before the period ends.',
  },
  {
    icon: CalendarX,
    title: 'Cancelling and refunds',
    text: "Cancel in your store's subscription settings and keep Pro until the paid period ends. Deleting the app or your account doesn't cancel it. The store handles refunds.",
  },
  {
    icon: Info,
    title: 'Not financial advice',
    text: 'AI can misread a document or a sentence, so check each entry before saving. Charts, reports and answers are informational only.',
  },
];

export function TermsScreen(): ReactNode {
  return <PolicyScreen title="Terms" sections={SECTIONS} />;
}
