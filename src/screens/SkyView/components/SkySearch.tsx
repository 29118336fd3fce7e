import { getCompassPoint } from '@earthshine/domain/geo/compassPoints';
import type { LocalSky } from '@earthshine/domain/sky/LocalSky';
import {
  searchSkyTargets,
  type SkyTarget,
} from '@earthshine/domain/sky/skyTargets';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Page, usePageContentStyle } from '../../../components/Page';
import { PageHeader } from '../../../components/PageHeader';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useBackButton } from '../../../hooks/useBackButton';
import { SPACING } from '../../../theme/metrics';
import { describeKind } from '../skyText';

interface Props {
  sky: LocalSky;
  onSelect(target: SkyTarget): void;
  onClose(): void;
}

/** Without `searchText`, the targets above the horizon come first. */
function listTargets(searchText: string, sky: LocalSky): SkyTarget[] {
  const targets = searchSkyTargets(searchText);
  if (searchText.trim() !== '') {
    return targets;
  }
  const risenTargets = targets.filter(
    (target) => sky.getPosition(target).altitudeDeg >= 0,
  );
  return [...new Set([...risenTargets, ...targets])];
}

export function SkySearch({ sky, onSelect, onClose }: Props): ReactNode {
  const contentStyle = usePageContentStyle();
  const [searchText, setSearchText] = useState('');
  useBackButton(onClose);

  function renderTarget({ item }: { item: SkyTarget }): ReactElement {
    const { azimuthDeg, altitudeDeg } = sky.getPosition(item);
    return (
      <ListRow
        title={item.name}
        subtitle={describeKind(item)}
        value={
          altitudeDeg < 0
            ? 'Below horizon'
            : `${getCompassPoint(azimuthDeg).abbreviation} · ${Math.round(altitudeDeg)}° up`
        }
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <Page>
      <PageHeader title="Search the sky" onBack={onClose} />
      <View style={styles.field}>
        <TextField
          label="What are you looking for?"
          placeholder="Jupiter, Orion, Perseids…"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlatList
        data={listTargets(searchText, sky)}
        renderItem={renderTarget}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <Text color="textMuted">
            Nothing by that name. Try a planet, a bright star, a constellation
            or a meteor shower.
          </Text>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
