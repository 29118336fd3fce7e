import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Offers the drafts that the launch did not reopen, such as those of a user who signed in later. */
export const DraftBanners = observer((): ReactNode => {
  const navigation = useNavigation();
  const { drafts } = useRuntime().journal;
  // Behind the editor, it would render on every keystroke.
  if (!useIsFocused()) {
    return null;
  }
  return drafts.listVisibleDrafts().map(({ entryId }) => (
    <Banner
      key={entryId}
      icon="create-outline"
      message="You have an unsaved sighting."
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('JournalEntry', { entryId }),
      }}
    />
  ));
});
