import {
  ALERT_KIND_LABELS,
  type AlertKind,
  alertKindSchema,
  type AlertPrefs,
} from '@earthshine/domain/alerts/alertPrefs';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRuntime } from '../../../runtime/RuntimeContext';

const HINT_BY_KIND: Record<AlertKind, string> = {
  seasonOpening: 'Once a season',
  windowApproaching: 'Two hours before it starts',
  rareNearby: "Even if you don't follow it",
};

export function KindsCard({
  prefs: { kinds },
}: {
  prefs: AlertPrefs;
}): ReactNode {
  const { alerts } = useRuntime();
  return (
    <Card>
      {alertKindSchema.options.map((kind) => (
        <SwitchRow
          key={kind}
          label={ALERT_KIND_LABELS[kind]}
          hint={HINT_BY_KIND[kind]}
          isOn={kinds.includes(kind)}
          onChange={(isOn) =>
            alerts.updatePrefs({
              kinds: isOn
                ? [...kinds, kind]
                : kinds.filter((other) => other !== kind),
            })
          }
        />
      ))}
    </Card>
  );
}
