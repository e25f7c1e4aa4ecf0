import { router } from 'expo-router';

import { Button, TextButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/use-action';
import { useSyncState } from '@/hooks/use-sync-state';
import { signOut, syncNow } from '@/services/account';

import { OwnWordsQuestion } from './OwnWordsQuestion';
import { SignInScreen } from './SignInScreen';
import { syncText } from './sync-text';

const CAN_SYNC = ['syncing', 'synced', 'failed', 'wiping'];

export function AccountScreen() {
  const state = useSyncState();
  const leave = useAction(signOut);
  const { phase } = state;
  if (phase === 'signed-out') {
    return <SignInScreen />;
  }
  if (phase === 'expired') {
    return (
      <SignInScreen>
        <Notice text={syncText(state)}>
          <TextButton label={state.account.wipe ? 'Sign out and keep it' : 'Sign out'} onPress={leave.run} />
        </Notice>
      </SignInScreen>
    );
  }
  return (
    <Screen header={<Header title="Account and sync" />}>
      <RowGroup>
        <Row icon="person" label="Account" detail={state.account.email} />
        <Row icon="cloud" label="Sync" detail={syncText(state)} />
      </RowGroup>
      {phase === 'unsettled' && <OwnWordsQuestion />}
      {phase === 'paused' && <Button label="Get Pro" onPress={() => router.push('/paywall')} />}
      {CAN_SYNC.includes(phase) && <Button label="Sync now" busy={phase === 'syncing'} onPress={syncNow} />}
      {phase !== 'wiping' && (
        <>
          <Button kind="secondary" label="Sign out" busy={leave.busy} onPress={leave.run} />
          <Txt kind="caption">
            Signing out leaves your words on this device, and your cloud copy on the server.
          </Txt>
        </>
      )}
    </Screen>
  );
}
