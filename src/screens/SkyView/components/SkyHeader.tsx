import { fromLocalDirection } from '@earthshine/domain/sky/localDirection';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { PageHeader } from '../../../components/PageHeader';
import { MaxFontScaleContext, Text } from '../../../components/Text';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SPACING } from '../../../theme/metrics';
import { formatPosition } from '../skyText';
import type { Viewpoint } from '../Viewpoint';
import { EdgePanel } from './EdgePanel';

interface Props {
  viewpoint: Viewpoint;
  showsCamera: boolean;
  onSearch(): void;
  /** Without it, the camera button is hidden. */
  onToggleCamera?(): void;
}

function ViewDirection({ viewpoint }: Pick<Props, 'viewpoint'>): ReactNode {
  const text = useSyncExternalStore(viewpoint.subscribe, () =>
    formatPosition(fromLocalDirection(viewpoint.getState().axes.forward)),
  );
  return (
    <Text variant="detail" color="textMuted" style={styles.direction}>
      {text}
    </Text>
  );
}

export const SkyHeader = observer(
  ({ viewpoint, showsCamera, onSearch, onToggleCamera }: Props): ReactNode => {
    const { preferences } = useRuntime();
    const { isRedLight } = preferences.values;
    const { top } = useSafeAreaInsets();
    return (
      <EdgePanel edge="top">
        <View style={{ height: top }} />
        {/* Beside three buttons, a larger title wraps on a 320 pt screen. */}
        <MaxFontScaleContext value={1}>
          <PageHeader title="Sky view">
            <IconButton
              icon="search-outline"
              label="Search the sky"
              onPress={onSearch}
            />
            {onToggleCamera && (
              <IconButton
                icon="camera-outline"
                label="Camera"
                isSelected={showsCamera}
                onPress={onToggleCamera}
              />
            )}
            <IconButton
              icon="eye-outline"
              label="Red light"
              isSelected={isRedLight}
              onPress={() =>
                preferences.updateValues({ isRedLight: !isRedLight })
              }
            />
          </PageHeader>
        </MaxFontScaleContext>
        <ViewDirection viewpoint={viewpoint} />
      </EdgePanel>
    );
  },
);

const styles = StyleSheet.create({
  // Beside three buttons, the header's own subtitle is too narrow for this text.
  direction: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    fontVariant: ['tabular-nums'],
  },
});
