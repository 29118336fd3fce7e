import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SavedPlaceRows } from '../../shared/SavedPlaceRows';

export const SavedPlacesCard = observer(
  ({ onSelect }: { onSelect(place: NamedPlace): void }): ReactNode => {
    const { items } = useRuntime().places.saved;
    return (
      items.length > 0 && (
        <Card title="Saved places">
          <SavedPlaceRows places={items} onSelect={onSelect} />
        </Card>
      )
    );
  },
);
