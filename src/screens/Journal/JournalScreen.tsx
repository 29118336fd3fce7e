import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import type { TabScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { HeaderActions } from '../shared/HeaderActions';
import { DraftBanners } from './components/DraftBanners';
import { EmptyJournal } from './components/EmptyJournal';
import { EntryList } from './components/EntryList';
import { JournalBanner } from './components/JournalBanner';
import { OrphanedRecordsCard } from './components/OrphanedRecordsCard';
import { SummaryCard } from './components/SummaryCard';

export const JournalScreen = observer(
  ({ navigation }: TabScreenProps<'Journal'>): ReactNode => {
    const { entries } = useRuntime().journal;
    const logButton = (
      <Button
        label="Log sighting"
        icon="create-outline"
        onPress={() => navigation.navigate('JournalEntry')}
      />
    );
    return (
      <Page>
        <PageHeader title="Journal">
          <HeaderActions />
        </PageHeader>
        <EntryList entries={entries}>
          <OrphanedRecordsCard />
          <DraftBanners />
          {entries.length === 0 ? (
            <EmptyJournal>{logButton}</EmptyJournal>
          ) : (
            <SummaryCard entries={entries}>{logButton}</SummaryCard>
          )}
          <JournalBanner />
        </EntryList>
      </Page>
    );
  },
);
