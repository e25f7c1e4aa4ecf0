import { CODE_LENGTH } from '@vocab/core/api/account';
import { useState, type ReactNode } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { EXACT_TYPING, Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { messageOf, showDone } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';
import { requestCode, signIn } from '@/services/account';
import { useSettings } from '@/state/settings';

export function SignInScreen({ children }: { children?: ReactNode }) {
  const [email, setEmail] = useState(
    useSettings(({ account }) => (account?.state === 'expired' ? account.email : '')),
  );
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const showError = (failure: unknown) => setError(messageOf(failure));

  function startStep(address: string | null): void {
    setSentTo(address);
    setCode('');
    setError(null);
  }

  const send = useAction(async () => {
    startStep(await requestCode(email));
    if (sentTo) {
      showDone('New code sent');
    }
  }, showError);
  const confirm = useAction((address: string) => signIn(address, code), showError);

  const header = <Header title="Sign in" />;
  if (!sentTo) {
    return (
      <Screen header={header} footer={<Button label="Send code" busy={send.busy} onPress={send.run} />}>
        {children}
        <Txt>
          With Pro, signing in copies your words and progress to the server and keeps your devices in step.
          The app works fully without an account.
        </Txt>
        <Field
          {...EXACT_TYPING}
          key="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          hint="We send you a code, so there is no password."
          value={email}
          error={error}
          onChangeText={setEmail}
          onSubmitEditing={() => send.run()}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Sign in" busy={confirm.busy} onPress={() => confirm.run(sentTo)} />}
    >
      <Txt>
        Enter the {CODE_LENGTH}-digit code that was sent to {sentTo}.
      </Txt>
      <Field
        autoFocus
        key="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        hint="If you run the server yourself without mail, the code is on its console."
        value={code}
        error={error}
        onChangeText={setCode}
        onSubmitEditing={() => confirm.run(sentTo)}
      />
      <TextButton label="Send a new code" disabled={send.busy} onPress={send.run} />
      <TextButton label="Use another address" onPress={() => startStep(null)} />
    </Screen>
  );
}
