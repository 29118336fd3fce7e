import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getTripKey, type TripItem } from '../../../stores/trip/tripItem';

interface Props {
  item: TripItem;
  style: StyleProp<ViewStyle>;
  runWrite(write: () => Promise<void>): void;
}

export const TripButton = observer(
  ({ item, style, runWrite }: Props): ReactNode => {
    const { trip } = useRuntime();
    const isListed = trip.findItem(getTripKey(item)) !== undefined;
    return (
      <Button
        variant="secondary"
        icon={isListed ? 'bookmark' : 'bookmark-outline'}
        label={isListed ? 'Added' : 'Trip'}
        accessibilityLabel={
          isListed ? 'Added. Remove from trip list' : 'Add to trip list'
        }
        style={style}
        onPress={() =>
          runWrite(() =>
            isListed ? trip.removeItem(item) : trip.addItem(item),
          )
        }
      />
    );
  },
);
