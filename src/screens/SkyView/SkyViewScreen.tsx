import { findSkyTarget } from '@earthshine/domain/sky/skyTargets';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import type { TabScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ThemeContext, THEMES } from '../../theme/theme';
import { PlacePrompt } from '../shared/PlacePrompt';
import { SkyContent } from './components/SkyContent';

export const SkyViewScreen = observer(
  ({ route, navigation }: TabScreenProps<'Sky'>): ReactNode => {
    const { places, preferences, deviceStatus } = useRuntime();
    const isFocused = useIsFocused();
    const skyObjectId = route.params?.skyObjectId;
    // The phone points at its own sky, even while Today shows another place.
    const fallbackPlace = places.devicePosition ? null : places.selectedPlace;
    const position = places.devicePosition ?? fallbackPlace;
    return (
      <ThemeContext
        value={preferences.values.isRedLight ? THEMES.redLight : THEMES.dark}
      >
        {isFocused && <StatusBar barStyle="light-content" />}
        {position ? (
          <SkyContent
            position={position}
            fallbackPlace={fallbackPlace}
            isActive={isFocused && deviceStatus.isForeground}
            guidedTarget={skyObjectId ? findSkyTarget(skyObjectId) : undefined}
            onGuideChange={(target) =>
              navigation.setParams({ skyObjectId: target?.id })
            }
          />
        ) : (
          <Page>
            <PageHeader title="Sky view" />
            <PlacePrompt />
          </Page>
        )}
      </ThemeContext>
    );
  },
);
