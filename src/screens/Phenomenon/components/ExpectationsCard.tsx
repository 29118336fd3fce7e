import type { ForecastWindow } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { listQualifications } from '../../../utils/forecastText/caveatText';
import { formatViewingAdvice } from '../../../utils/forecastText/windowText';

interface Props {
  window: ForecastWindow | undefined;
  safetyNote: string | undefined;
  formatter: Formatter;
}

export function ExpectationsCard({
  window,
  safetyNote,
  formatter,
}: Props): ReactNode {
  const advice = window && formatViewingAdvice(window, formatter);
  const qualifications = window ? listQualifications(window, formatter) : [];
  if (!safetyNote && !advice && qualifications.length === 0) {
    return null;
  }
  return (
    <Card title="Before you go">
      {safetyNote ? (
        <IconText icon="warning-outline" iconColor="danger">
          {safetyNote}
        </IconText>
      ) : null}
      {window?.evidence.kind === 'tide' && (
        <IconText icon="water-outline">
          These are predicted times to watch, not safe times to cross or wade.
          Check the local tide table.
        </IconText>
      )}
      {advice ? (
        <IconText icon="compass-outline">{`${advice}.`}</IconText>
      ) : null}
      {qualifications.map(({ icon, sentence }) => (
        <IconText key={sentence} icon={icon}>
          {sentence}
        </IconText>
      ))}
    </Card>
  );
}
