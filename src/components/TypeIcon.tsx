import type { ResponseFamily } from '@earthshine/domain/catalog/catalogApi';
import type { PhenomenonType } from '@earthshine/domain/catalog/families';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { TYPE_LABELS } from '../utils/catalogLabels';
import { Icon, type IconName } from './Icon';

export const ICON_BY_TYPE: Record<PhenomenonType, IconName> = {
  sky: 'sparkles-outline',
  sea: 'water-outline',
  land: 'leaf-outline',
  life: 'paw-outline',
  fire: 'flame-outline',
};

const ICON_BY_FAMILY: Partial<Record<ResponseFamily, IconName>> = {
  planet: 'planet-outline',
  moon: 'moon-outline',
  crescentMoon: 'moon-outline',
  deepSky: 'telescope-outline',
  eclipse: 'contrast-outline',
  lunarEclipse: 'contrast-outline',
  alignment: 'sunny-outline',
  twilight: 'partly-sunny-outline',
  cloud: 'cloud-outline',
  optics: 'partly-sunny-outline',
  storm: 'thunderstorm-outline',
  seaIce: 'snow-outline',
  blossom: 'flower-outline',
  floweringTree: 'flower-outline',
  wildflower: 'flower-outline',
  waterfall: 'water-outline',
  lake: 'water-outline',
  ice: 'snow-outline',
  glacier: 'snow-outline',
  dune: 'earth-outline',
  bird: 'binoculars-outline',
  perchingBird: 'binoculars-outline',
  groundBird: 'binoculars-outline',
  raptor: 'binoculars-outline',
  crane: 'binoculars-outline',
  flamingo: 'binoculars-outline',
  wadingBird: 'binoculars-outline',
  waterfowl: 'binoculars-outline',
  shorebird: 'binoculars-outline',
  seabird: 'binoculars-outline',
  penguin: 'binoculars-outline',
  fish: 'fish-outline',
  shoal: 'fish-outline',
  elasmobranch: 'fish-outline',
  spawning: 'fish-outline',
  firefly: 'bug-outline',
  insect: 'bug-outline',
  cicada: 'bug-outline',
};

interface Props {
  type: PhenomenonType;
  family?: ResponseFamily;
}

export function TypeIcon({ type, family }: Props): ReactNode {
  const icon = (family && ICON_BY_FAMILY[family]) ?? ICON_BY_TYPE[type];
  return (
    <View role="img" aria-label={TYPE_LABELS[type]} style={useStyles().tile}>
      <Icon name={icon} size={24} color={type} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
