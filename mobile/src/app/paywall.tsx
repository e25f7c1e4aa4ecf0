import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { goBack } from '@/components/ui/Header';

export default function Paywall() {
  return <PaywallScreen onSubscribed={goBack} />;
}
