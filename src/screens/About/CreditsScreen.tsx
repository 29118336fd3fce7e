import { SKY_CATALOG } from '@earthshine/domain/sky/skyCatalog';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { TextPage } from './components/TextPage';

const CREDIT_SECTIONS = [
  {
    title: 'The catalog',
    paragraphs: [
      'Descriptions, seasons and sites were written by an AI language model and can be wrong. Check access and safety locally before you travel.',
    ],
  },
  {
    title: 'Sky',
    paragraphs: [
      'Sun, moon, planets and eclipses: Astronomy Engine by Don Cross (MIT).',
      'Stars, constellations and the Milky Way: d3-celestial by Olaf Frohn (BSD), from XHIP (Anderson and Francis 2012), the IAU constellation charts and the Milky Way Outline Catalog by Jose R. Vieira.',
      'Meteor showers: figures from the International Meteor Organization and Stellarium.',
      'Compass correction: World Magnetic Model 2025, by NOAA and the British Geological Survey.',
    ],
  },
  {
    title: 'Weather and aurora',
    paragraphs: [
      'Typical cloud cover contains modified Copernicus Climate Change Service information (ERA5), CC BY 4.0.',
      'Geomagnetic latitude: AACGM-v2 (Shepherd 2014) with IGRF-14.',
    ],
  },
  {
    title: 'Tides',
    paragraphs: [
      'The Neaps tide database, with constituents from NOAA and TICON-4 (CC BY 4.0). Not for navigation.',
    ],
  },
  { title: 'Places', paragraphs: ['GeoNames (geonames.org), CC BY 4.0.'] },
  {
    title: 'Type and icons',
    paragraphs: ['Bitter (SIL Open Font License) and Ionicons (MIT).'],
  },
  { title: 'd3-celestial license', paragraphs: [SKY_CATALOG.license] },
];

export function CreditsScreen({
  navigation,
}: StackScreenProps<'Credits'>): ReactNode {
  return (
    <TextPage
      title="Data credits"
      sections={CREDIT_SECTIONS}
      onBack={navigation.goBack}
    />
  );
}
