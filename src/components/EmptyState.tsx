import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { Illustration, type SceneName } from './illustration/Illustration';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  scene: SceneName;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  scene,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Card media={<Illustration scene={scene} height={120} />}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {children}
    </Card>
  );
}
