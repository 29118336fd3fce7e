import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  RESEND_DELAY_SECONDS,
} from '@earthshine/domain/account/accountApi';
import { INVALID_CODE_MESSAGE } from '@earthshine/domain/account/codeMessages';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal, isNetworkError } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useNow } from '../../../hooks/useNow';
import {
  useCodeSignIn,
  useRequestEmailCode,
} from '../../../queries/accountQueries';
import { useServices } from '../../../services/AppServices';
import { describeError } from '../../../utils/describeError';

interface Props {
  email: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: Props): ReactNode {
  const { clock } = useServices();
  const now = useNow(SECOND_MS);
  const signIn = useCodeSignIn();
  const codeRequest = useRequestEmailCode();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [sentAt, setSentAt] = useState(now);
  const waitSeconds =
    RESEND_DELAY_SECONDS - Math.floor((now - sentAt) / SECOND_MS);
  const canRetry = errorMessage !== null && isNetworkError(signIn.error);

  function handleSignInError(error: Error): void {
    setErrorMessage(describeError(error));
    // Editing a refused code can submit it again, which uses another of its tries.
    if (isRefusal(error)) {
      setText('');
    }
  }

  function submitCode(codeText: string): void {
    const code = codeSchema.safeParse(codeText).data;
    setErrorMessage(code ? null : INVALID_CODE_MESSAGE);
    if (code && !signIn.isPending) {
      signIn.mutate(
        { email, code },
        { onSuccess: () => onSignedIn(), onError: handleSignInError },
      );
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
    if (codeSchema.safeParse(newText).success) {
      submitCode(newText);
    }
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setSentAt(clock.getTime());
        changeText('');
      },
    });
  }

  return (
    <>
      <Card isHero>
        <Text variant="title" role="heading">
          Check your email
        </Text>
        <Text aria-live="polite">
          We sent {codeRequest.isSuccess ? 'a new' : 'a'} code to{' '}
          <Text variant="bodyStrong">{email}</Text>. It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Card>
      <Card>
        <TextField
          autoFocus
          label={`${CODE_LENGTH}-digit code`}
          value={text}
          errorMessage={errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
          onChangeText={changeText}
        />
        <Button
          label={canRetry ? 'Try again' : 'Continue'}
          isBusy={signIn.isPending}
          onPress={() => submitCode(text)}
        />
      </Card>
      {waitSeconds > 0 ? (
        <Text color="textMuted" style={styles.countdown}>
          No email? Check your spam folder, or send a new code in {waitSeconds}{' '}
          s.
        </Text>
      ) : (
        <Button
          variant="secondary"
          label="Send a new code"
          icon="refresh-outline"
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
      <ErrorText error={codeRequest.error} />
      <Button
        variant="link"
        label="Use another address"
        onPress={onChangeEmail}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 28,
    fontWeight: '500',
    letterSpacing: 8,
    textAlign: 'center',
  },
  countdown: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
