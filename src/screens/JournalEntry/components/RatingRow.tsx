import { MAX_RATING } from '@earthshine/domain/journal/journalApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatCount';

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface Props {
  rating: number | null;
  onChange(rating: number | null): void;
}

/** Pressing the current rating clears it. */
export function RatingRow({ rating, onChange }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="eye-outline" color="textMuted" />
      <Text variant="bodyStrong" style={styles.label}>
        View
      </Text>
      <View
        role="radiogroup"
        aria-label="Rating of the view"
        style={styles.stars}
      >
        {STAR_COUNTS.map((starCount) => {
          const isFilled = starCount <= (rating ?? 0);
          return (
            <Touchable
              key={starCount}
              role="radio"
              aria-label={formatCount(starCount, 'star')}
              aria-checked={starCount === rating}
              onPress={() => onChange(starCount === rating ? null : starCount)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={26}
                color={isFilled ? 'link' : 'textMuted'}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1 },
  stars: { flexDirection: 'row' },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
