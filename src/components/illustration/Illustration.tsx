import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type SceneName, SCENES } from './sceneRegistry';

export type { SceneName };

interface Props {
  scene: SceneName;
  /** The illustration fills its parent's width and is cropped to this height. */
  height: number;
}

export const Illustration = memo(function IllustrationView({
  scene,
  height,
}: Props): ReactNode {
  const SceneComponent = SCENES[scene];
  return (
    <View aria-hidden style={{ height }}>
      <SceneComponent />
    </View>
  );
});
