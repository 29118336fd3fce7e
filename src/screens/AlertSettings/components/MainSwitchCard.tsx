import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import type { AlertPrefs } from '@earthshine/domain/alerts/alertPrefs';
import { WEEKLY_CAP } from '@earthshine/domain/alerts/caps';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useEnableAlerts, useInbox } from '../../../queries/alertQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';

const COUNT_WORDS = ['none', 'one', 'two', 'three'];

function describeWeeklyCount(items: InboxItem[], now: number): string {
  const count = items.filter(
    ({ sentAt }) => now - Date.parse(sentAt) < WEEKLY_CAP.periodMs,
  ).length;
  return `You've had ${COUNT_WORDS[count] ?? count} in the last seven days.`;
}

export const MainSwitchCard = observer(
  ({ prefs }: { prefs: AlertPrefs }): ReactNode => {
    const { alerts } = useRuntime();
    const { data: items } = useInbox();
    const { mutate: enableAlerts, error } = useEnableAlerts();
    const now = useNow();
    return (
      <Card isHero>
        <SwitchRow
          label="Alerts"
          isOn={prefs.enabled}
          onChange={(isOn) =>
            isOn ? enableAlerts() : alerts.updatePrefs({ enabled: false })
          }
        >
          <Text variant="title">
            {prefs.enabled ? 'Only when it matters' : 'Alerts are off'}
          </Text>
        </SwitchRow>
        <Text variant="detail">
          Never more than one a day or three a week.{' '}
          {items && describeWeeklyCount(items, now)}
        </Text>
        <ErrorText error={error} />
      </Card>
    );
  },
);
