import type {
  TimeFormat,
  Units,
} from '@earthshine/domain/format/formatOptions';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { ThemeChoice } from '../../../stores/PreferencesStore';

export const DisplayCard = observer((): ReactNode => {
  const { preferences } = useRuntime();
  return (
    <Card>
      <ChoiceChips<Units>
        label="Units"
        options={[
          { value: 'metric', label: 'Kilometers' },
          { value: 'imperial', label: 'Miles' },
        ]}
        value={preferences.units}
        onChange={(units) => preferences.updateValues({ units })}
      />
      <ChoiceChips<TimeFormat>
        label="Time format"
        options={[
          { value: '24h', label: '24-hour' },
          { value: '12h', label: '12-hour' },
        ]}
        value={preferences.timeFormat}
        onChange={(timeFormat) => preferences.updateValues({ timeFormat })}
      />
      <ChoiceChips<ThemeChoice>
        label="Theme"
        options={[
          { value: 'system', label: 'Auto' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
          { value: 'redLight', label: 'Red light' },
        ]}
        value={preferences.themeChoice}
        onChange={(choice) => preferences.selectTheme(choice)}
      />
    </Card>
  );
});
