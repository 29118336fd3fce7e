import type { PhenomenonType } from '@earthshine/domain/catalog/families';
import type { Rarity } from '@earthshine/domain/catalog/phenomenon';

export const TYPE_LABELS: Record<PhenomenonType, string> = {
  sky: 'Sky',
  sea: 'Sea',
  land: 'Land',
  life: 'Life',
  fire: 'Fire',
};

export const RARITY_LABELS: Record<Rarity, string> = {
  annual: 'Every year',
  multiyear: 'Every few years',
  decade: 'Once a decade or less',
};
