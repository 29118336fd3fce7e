import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TypeIcon } from '../../../components/TypeIcon';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

interface Props {
  item: InboxItem;
  formatter: Formatter;
  onPress(): void;
}

export function InboxCard({ item, formatter, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { phenomenon, title, body, opened } = item;
  const sentTime = formatter.formatDateTime(item.sentAt);
  return (
    <Touchable
      testID="inbox-card"
      aria-label={`${opened ? '' : 'Unread. '}${title}. ${body} Sent ${sentTime}`}
      onPress={() => onPress()}
    >
      <Card>
        <View style={styles.row}>
          <TypeIcon type={phenomenon.type} family={phenomenon.family} />
          <View style={styles.titles}>
            <Text variant="heading">{title}</Text>
            <View style={styles.status}>
              {!opened && (
                <View style={styles.unreadMark}>
                  <Text variant="captionStrong" color="primaryButtonText">
                    New
                  </Text>
                </View>
              )}
              <Text variant="caption" color="textMuted">
                Sent {sentTime}
              </Text>
            </View>
          </View>
        </View>
        <Text variant="detail" color={opened ? 'textMuted' : 'text'}>
          {body}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  unreadMark: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryButton,
  },
}));
