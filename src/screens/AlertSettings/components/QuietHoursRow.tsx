import type { QuietHours } from '@earthshine/domain/alerts/quietHours';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { fromClockTime, UTC_RULES } from '../clockTime';
import { QuietHoursSheet } from './QuietHoursSheet';

export const QuietHoursRow = observer(
  ({
    quietHours: { quietStart, quietEnd },
  }: {
    quietHours: QuietHours;
  }): ReactNode => {
    const { alerts } = useRuntime();
    const formatter = useFormatter(UTC_RULES);
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <ListRow
          title="Quiet hours"
          value={
            quietStart === quietEnd
              ? 'Off'
              : formatter.formatTimeRange(
                  fromClockTime(quietStart),
                  fromClockTime(quietEnd),
                )
          }
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <QuietHoursSheet
            quietHours={{ quietStart, quietEnd }}
            formatter={formatter}
            onConfirm={(quietHours) => alerts.updatePrefs(quietHours)}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    );
  },
);
