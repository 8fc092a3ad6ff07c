import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { FailureNotice, Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useSession } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';

export function DeleteAccountScreen(): ReactNode {
  const router = useRouter();
  const session = useSession();
  const toast = useToast();
  const action = useAction();
  const [typed, setTyped] = useState('');

  async function deleteAccount(): Promise<void> {
    const isDeleted = await action.run(() => session.deleteAccount());
    // Sign-in confirms the deletion, unless it shows the notice of an orphaned account.
    if (isDeleted && session.state.getState().phase === 'refused') toast('Your account was deleted.');
  }

  return (
    <Screen title="Delete account">
      <Text>
        This removes every property, expense and document from the server and from your devices. It cannot be undone.
      </Text>
      <Notice
        tone="caution"
        title="Keep a copy first"
        message="The IRS can ask for these records until at least three years after the tax return for the sale is due."
      >
        <Button icon={Download} label="Download everything" onPress={() => router.push('/archive')} />
      </Notice>
      <TextField
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <FailureNotice message={action.failure} />
      <Button
        kind="filled"
        destructive
        label="Delete my account"
        disabled={typed.trim() !== 'DELETE'}
        busy={action.busy}
        onPress={() => void deleteAccount()}
      />
    </Screen>
  );
}
