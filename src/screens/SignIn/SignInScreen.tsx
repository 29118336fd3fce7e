import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useBackButton } from '../../hooks/useBackButton';
import type { SignInReason, StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/AppServices';
import { CodeStep } from './components/CodeStep';
import { IntroCard } from './components/IntroCard';
import { MethodStep } from './components/MethodStep';
import { PasskeyOffer } from './components/PasskeyOffer';

const NOTICE_BY_REASON: Record<SignInReason, string> = {
  expired:
    'Your session has ended. Sign in again: everything on this phone is safe.',
  deletionRefused:
    'Your session had ended, so nothing was deleted. Sign in, then delete again.',
  report: 'Sign in to send a report. Others see only the counts.',
};

export function SignInScreen({
  route,
  navigation,
}: StackScreenProps<'SignIn'>): ReactNode {
  const { passkeys } = useServices();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [step, setStep] = useState<'method' | 'code' | 'passkey'>('method');
  const reason = route.params?.reason;
  const hasAccount = route.params?.email !== undefined;

  useBackButton(() => setStep('method'), step === 'code');

  return (
    <Page>
      <PageHeader
        title={step === 'passkey' ? "You're signed in" : 'Sign in'}
        onBack={step === 'code' ? () => setStep('method') : navigation.goBack}
      />
      <PageScrollView>
        {step === 'method' && reason && (
          <Banner
            icon="information-circle-outline"
            message={NOTICE_BY_REASON[reason]}
          />
        )}
        {step === 'method' && !hasAccount && <IntroCard />}
        {step === 'method' && (
          <MethodStep
            initialEmail={email}
            onCodeSent={(recipient) => {
              setEmail(recipient);
              setStep('code');
            }}
            onSignedIn={navigation.goBack}
          />
        )}
        {step === 'code' && (
          <CodeStep
            email={email}
            onChangeEmail={() => setStep('method')}
            onSignedIn={
              passkeys.isSupported()
                ? () => setStep('passkey')
                : navigation.goBack
            }
          />
        )}
        {step === 'passkey' && <PasskeyOffer onDone={navigation.goBack} />}
      </PageScrollView>
    </Page>
  );
}
