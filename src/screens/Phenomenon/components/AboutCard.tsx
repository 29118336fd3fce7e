import type { PhenomenonDetail } from '@earthshine/domain/catalog/catalogApi';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';

export function AboutCard({
  phenomenon,
}: {
  phenomenon: PhenomenonDetail;
}): ReactNode {
  return (
    <Card title="What it is">
      <Text>{phenomenon.description}</Text>
      <IconText icon="bulb-outline" iconColor="link">
        {phenomenon.viewingTip}
      </IconText>
    </Card>
  );
}
