import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useInbox } from '../../queries/alertQueries';

/** The buttons on the right of a tab's header. */
export const HeaderActions = observer((): ReactNode => {
  const navigation = useNavigation();
  const { data: items = [] } = useInbox();
  const unreadCount = items.filter(({ opened }) => !opened).length;
  return (
    <>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <IconButton
        icon="person-circle-outline"
        label="Profile & data"
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
});
