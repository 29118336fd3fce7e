import type { PhenomenonForecast } from '@earthshine/domain/forecast/forecastApi';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useOwnReport, useSendReport } from '../../../queries/reportQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SPACING } from '../../../theme/metrics';

const ANSWERS = [
  { isSeen: true, label: 'Seen it', icon: 'eye-outline' },
  { isSeen: false, label: 'Nothing here', icon: 'eye-off-outline' },
] as const;

interface Props {
  forecast: PhenomenonForecast;
}

const ReportForm = observer(({ forecast }: Props): ReactNode => {
  const { sites } = forecast.phenomenon;
  // A report can change the best site, and the form must not move with it.
  const [site, setSite] = useState(forecast.site);
  const navigation = useNavigation();
  const { accountId } = useRuntime().session;
  const ownReport = useOwnReport(site).data;
  const sending = useSendReport(site);
  const ownAnswer = ANSWERS.find(({ isSeen }) => isSeen === ownReport?.isSeen);

  function sendAnswer(isSeen: boolean): void {
    if (accountId === null) {
      navigation.navigate('SignIn', { reason: 'report' });
    } else {
      sending.mutate(isSeen);
    }
  }

  return (
    <Card title="Been there today?">
      <Text variant="detail" color="textMuted" aria-live="polite">
        {ownAnswer
          ? `Thanks! You reported “${ownAnswer.label}” for ${site.name} today.`
          : `This forecast relies on reports from ${site.name}. Others see only the counts.`}
      </Text>
      {sites.length > 1 && (
        <ChoiceChips
          label="Where were you?"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={(siteId) => setSite(sites.find(({ id }) => id === siteId)!)}
        />
      )}
      <ErrorText error={sending.error} />
      <View style={styles.answers}>
        {ANSWERS.map((answer) => (
          <Button
            key={answer.label}
            variant={answer === ownAnswer ? 'primary' : 'secondary'}
            label={answer.label}
            icon={answer === ownAnswer ? 'checkmark' : answer.icon}
            isDisabled={sending.isPending}
            style={styles.answer}
            onPress={() => sendAnswer(answer.isSeen)}
          />
        ))}
      </View>
    </Card>
  );
});

/** Renders nothing unless the forecast uses sighting reports. */
export function SightingReportCard({ forecast }: Props): ReactNode {
  return (
    forecast.phenomenon.signalModel.kind === 'sightingReports' && (
      <ReportForm forecast={forecast} />
    )
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1 },
});
