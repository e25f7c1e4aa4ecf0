import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Txt } from './Txt';

const BELOW_HEADER = 64;

function Message({ text1, type, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) {
    return null;
  }
  const failed = type === 'error';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      className={`mx-4 rounded-card border bg-card px-4 py-3 ${failed ? 'border-danger' : 'border-success'}`}
    >
      <Txt tone="heading">{text1}</Txt>
    </View>
  );
}

const CONFIG: ToastConfig = { success: Message, error: Message };

export function Toasts() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />;
}
