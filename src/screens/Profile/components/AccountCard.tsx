import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { formatCount } from '../../../utils/formatCount';

export const AccountCard = observer((): ReactNode => {
  const navigation = useNavigation();
  const { session, account } = useRuntime();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const signOut = useMutation({ mutationFn: () => account.signOut() });
  const finalSync = useMutation({
    mutationFn: () => account.syncBeforeSignOut(),
    onSuccess: (count) => {
      // The sync can end the session with a 401, which keeps the unsynced records.
      if (count > 0 && session.accountId !== null) {
        setUnsyncedCount(count);
      } else {
        signOut.mutate();
      }
    },
  });
  const email = session.user?.email;

  return (
    <Card isHero>
      <Text variant="title" role="heading">
        {email ? 'Signed in' : "You're a guest"}
      </Text>
      <Text>
        {email ??
          'Sign in to back up and sync your journal, places and alerts.'}
      </Text>
      <ErrorText error={finalSync.error ?? signOut.error} />
      {email ? (
        <Button
          variant="secondary"
          label="Sign out"
          icon="log-out-outline"
          isBusy={finalSync.isPending}
          onPress={finalSync.mutate}
        />
      ) : (
        <Button
          label="Sign in"
          icon="log-in-outline"
          isBusy={signOut.isPending}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {unsyncedCount > 0 && (
        <ConfirmDialog
          title="Not everything is backed up"
          message={`${formatCount(unsyncedCount, 'change')} on this phone couldn't be synced, and will be lost if you sign out now.`}
          confirmLabel="Discard and sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => {
            setUnsyncedCount(0);
            signOut.mutate();
          }}
          onCancel={() => setUnsyncedCount(0)}
        />
      )}
    </Card>
  );
});
