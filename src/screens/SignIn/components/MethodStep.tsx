import { emailSchema } from '@earthshine/domain/account/accountApi';
import { INVALID_EMAIL_MESSAGE } from '@earthshine/domain/account/codeMessages';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { isNetworkError } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { TextField } from '../../../components/TextField';
import {
  usePasskeySignIn,
  useRequestEmailCode,
} from '../../../queries/accountQueries';
import { useServices } from '../../../services/AppServices';

interface Props {
  initialEmail: string;
  onCodeSent(email: string): void;
  onSignedIn(): void;
}

export function MethodStep({
  initialEmail,
  onCodeSent,
  onSignedIn,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { passkeys } = useServices();
  const codeRequest = useRequestEmailCode();
  const passkeySignIn = usePasskeySignIn();
  const [text, setText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = emailSchema.safeParse(text).data;
  const requestError =
    codeRequest.variables === email ? codeRequest.error : null;

  function requestCode(): void {
    setIsSubmitted(true);
    if (email && !codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  }

  return (
    <>
      <Card>
        <TextField
          label="Email address"
          placeholder="name@example.com"
          value={text}
          errorMessage={isSubmitted && !email ? INVALID_EMAIL_MESSAGE : null}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={setText}
          onSubmitEditing={requestCode}
        />
        <ErrorText error={requestError} />
        <Button
          label={isNetworkError(requestError) ? 'Try again' : 'Email me a code'}
          icon="mail-outline"
          isBusy={codeRequest.isPending}
          isDisabled={passkeySignIn.isPending}
          onPress={requestCode}
        />
      </Card>
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          label="Sign in with a passkey"
          icon="finger-print-outline"
          isBusy={passkeySignIn.isPending}
          isDisabled={codeRequest.isPending}
          onPress={() =>
            passkeySignIn.mutate(undefined, { onSuccess: () => onSignedIn() })
          }
        />
      )}
      <ErrorText error={passkeySignIn.error} />
      <Button
        variant="link"
        label="How we handle your data"
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );
}
