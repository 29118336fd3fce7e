import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { PlaceChooser } from './PlaceChooser';

interface Props {
  placeName: string | null;
  onChange(place: NamedPlace | null): void;
  onOpenPicker(): void;
}

export function PlaceRow({
  placeName,
  onChange,
  onOpenPicker,
}: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="location-outline"
        title="Place"
        value={placeName ?? 'None'}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {isChoosing && (
        <PlaceChooser
          onSelect={(place) => {
            setChoosing(false);
            onChange(place);
          }}
          onOpenPicker={onOpenPicker}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
