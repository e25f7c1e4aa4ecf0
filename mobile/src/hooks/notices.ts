import { LearnerError } from '@vocab/core/learner-error';
import Toast from 'react-native-toast-message';

export function messageOf(error: unknown): string {
  return error instanceof LearnerError ? error.message : 'Something went wrong. Try again.';
}

export function showDone(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
}

export function showFailure(error: unknown): void {
  Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 6000 });
}
