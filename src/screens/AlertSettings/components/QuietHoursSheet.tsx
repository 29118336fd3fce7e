import { DEFAULT_ALERT_PREFS } from '@earthshine/domain/alerts/alertPrefs';
import type { QuietHours } from '@earthshine/domain/alerts/quietHours';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup, SelectableChip } from '../../../components/Chip';
import { ErrorMessage } from '../../../components/ErrorText';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { ThemedDatePicker } from '../../../components/ThemedDatePicker';
import { SPACING } from '../../../theme/metrics';
import { fromClockTime, toClockTime } from '../clockTime';

const FIELDS = ['quietStart', 'quietEnd'] as const;
const LABEL_BY_FIELD = { quietStart: 'From', quietEnd: 'Until' };
const NO_QUIET_HOURS: QuietHours = { quietStart: '00:00', quietEnd: '00:00' };

interface Props {
  quietHours: QuietHours;
  /** Formats in UTC. */
  formatter: Formatter;
  onConfirm(quietHours: QuietHours): void;
  onClose(): void;
}

export function QuietHoursSheet({
  quietHours,
  formatter,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const [isOn, setIsOn] = useState(
    quietHours.quietStart !== quietHours.quietEnd,
  );
  const [draft, setDraft] = useState<QuietHours>(
    isOn ? quietHours : DEFAULT_ALERT_PREFS,
  );
  const [selectedField, setSelectedField] =
    useState<keyof QuietHours>('quietStart');
  const { quietStart, quietEnd } = draft;
  const isEmptyRange = isOn && quietStart === quietEnd;
  const footer = (
    <View style={styles.footer}>
      {isEmptyRange && <ErrorMessage message="Choose two different times." />}
      <Button
        label="Done"
        isDisabled={isEmptyRange}
        onPress={() => {
          onConfirm(isOn ? { quietStart, quietEnd } : NO_QUIET_HOURS);
          onClose();
        }}
      />
    </View>
  );

  return (
    <Sheet title="Quiet hours" footer={footer} onClose={onClose}>
      <SwitchRow
        label="Hold alerts"
        hint="They arrive afterwards, if there's still something to see."
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && (
        <View style={styles.picker}>
          <ChipGroup>
            {FIELDS.map((field) => (
              <SelectableChip
                key={field}
                role="radio"
                label={`${LABEL_BY_FIELD[field]} ${formatter.formatTime(fromClockTime(draft[field]))}`}
                isSelected={field === selectedField}
                onPress={() => setSelectedField(field)}
              />
            ))}
          </ChipGroup>
          <ThemedDatePicker
            key={selectedField}
            label={LABEL_BY_FIELD[selectedField]}
            mode="time"
            timeFormat={formatter.timeFormat}
            time={fromClockTime(draft[selectedField])}
            utcOffsetMinutes={0}
            onChange={(time) =>
              setDraft({ ...draft, [selectedField]: toClockTime(time) })
            }
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  footer: { gap: SPACING.sm },
});
