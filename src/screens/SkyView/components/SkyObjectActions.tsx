import type { TargetStatus } from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';

interface Props {
  target: SkyTarget;
  status: TargetStatus;
  onGuide(): void;
  onClose(): void;
}

export function SkyObjectActions({
  target,
  status,
  onGuide,
  onClose,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { isAboveHorizon, nextRise } = status;
  const logSighting = (): void => {
    onClose();
    navigation.navigate('JournalEntry', {
      subject: { name: target.name, customType: 'sky' },
    });
  };
  return (
    <>
      {(isAboveHorizon || nextRise) && (
        <Button
          icon="locate-outline"
          label={isAboveHorizon ? 'Guide me to it' : 'Show where it rises'}
          onPress={onGuide}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label="Log sighting"
        onPress={logSighting}
      />
    </>
  );
}
