import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { ErrorMessage } from '../../../components/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../services/AppServices';
import {
  type EntryDraft,
  getDraftOffsetMinutes,
} from '../../../stores/journal/entryDraft';

type PickerMode = 'date' | 'time';

interface Props {
  draft: EntryDraft;
  errorMessage: string | null;
  onChange(time: number): void;
}

/** The date has its own picker, because the combined one has no wheel for the year. */
export const DateTimeRows = observer(
  ({ draft, errorMessage, onChange }: Props): ReactNode => {
    const { locale } = useServices();
    const formatter = useFormatter(draft.timeZoneRules);
    const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
    const openPicker = (mode: PickerMode): void => {
      Keyboard.dismiss();
      setPickerMode(mode);
    };
    const timeText = [
      formatter.formatTime(draft.time),
      formatter.formatForeignTimeZone(draft.time),
    ]
      .filter(Boolean)
      .join(' ');
    return (
      <>
        <ListRow
          icon="calendar-outline"
          title="Date"
          value={formatter.formatDate(draft.time)}
          onPress={() => openPicker('date')}
        />
        <ListRow
          icon="time-outline"
          title="Time"
          value={timeText}
          onPress={() => openPicker('time')}
        />
        {errorMessage !== null && <ErrorMessage message={errorMessage} />}
        {pickerMode && (
          <DatePickerSheet
            label={pickerMode === 'date' ? 'Which day?' : 'What time?'}
            mode={pickerMode}
            timeFormat={formatter.timeFormat}
            time={draft.time}
            utcOffsetMinutes={getDraftOffsetMinutes(draft, locale)}
            maxTime={pickerMode === 'date' ? formatter.now : undefined}
            onConfirm={onChange}
            onClose={() => setPickerMode(null)}
          />
        )}
      </>
    );
  },
);
