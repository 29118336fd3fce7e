import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/illustration/Illustration';
import { Text } from '../../../components/Text';

export function IntroCard(): ReactNode {
  return (
    <Card isHero media={<Illustration scene="earthshine" height={120} />}>
      <Text variant="title" role="heading">
        Keep what you've seen
      </Text>
      <Text>
        Back up and sync your journal, places and alerts. New here? Your first
        code creates your account.
      </Text>
    </Card>
  );
}
