import { PRIVACY_SECTIONS } from '@earthshine/domain/account/privacyPolicy';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { TextPage } from './components/TextPage';

export function PrivacyScreen({
  navigation,
}: StackScreenProps<'Privacy'>): ReactNode {
  return (
    <TextPage
      title="Privacy"
      sections={PRIVACY_SECTIONS}
      onBack={navigation.goBack}
    />
  );
}
