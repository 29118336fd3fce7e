import {
  DELETION_CONFIRMATION,
  isDeletionConfirmed,
} from '@earthshine/domain/account/accountApi';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorText';
import { IconText } from '../../components/IconText';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { describeError } from '../../utils/describeError';
import {
  DELETION_PENDING_MESSAGE,
  DELETION_TEXT_BY_SCOPE,
} from './deletionText';

export const DeletionScreen = observer(
  ({ navigation }: StackScreenProps<'Deletion'>): ReactNode => {
    const { session, account } = useRuntime();
    const [confirmation, setConfirmation] = useState(
      session.isDeletionPending ? DELETION_CONFIRMATION : '',
    );
    const deletion = useMutation({
      mutationFn: () => account.deleteEverything(),
    });
    const { consequences } = DELETION_TEXT_BY_SCOPE[account.deletionScope];
    const email = session.user?.email;
    const isAwaitingRetry = session.isDeletionPending && !deletion.isPending;

    return (
      <Page>
        <PageHeader
          title={email ? 'Delete account' : 'Delete data'}
          onBack={navigation.goBack}
        />
        <PageScrollView>
          {!email && !session.isDeletionPending && (
            <Banner
              icon="information-circle-outline"
              message="If you have an account, sign in first to delete it too."
              action={{
                label: 'Sign in',
                onPress: () => navigation.navigate('SignIn'),
              }}
            />
          )}
          <Card isHero>
            <Text variant="title" role="heading">
              This can't be undone
            </Text>
            <Text>
              {email ? `For ${email}, this deletes:` : 'This deletes:'}
            </Text>
            {consequences.map(({ icon, text }) => (
              <IconText key={text} icon={icon} iconColor="text">
                {text}
              </IconText>
            ))}
          </Card>
          <Card>
            <TextField
              label={`Type ${DELETION_CONFIRMATION} to confirm`}
              value={confirmation}
              readOnly={session.isDeletionPending}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              onChangeText={setConfirmation}
            />
            {isAwaitingRetry && (
              <ErrorMessage message={DELETION_PENDING_MESSAGE} />
            )}
            {deletion.isError && !isAwaitingRetry && (
              <ErrorMessage
                message={`Nothing has been deleted yet. ${describeError(deletion.error)}`}
              />
            )}
            <Button
              variant="danger"
              label={isAwaitingRetry ? 'Try again' : 'Delete everything'}
              icon="trash-outline"
              isDisabled={!isDeletionConfirmed(confirmation)}
              isBusy={deletion.isPending}
              onPress={deletion.mutate}
            />
          </Card>
        </PageScrollView>
      </Page>
    );
  },
);
