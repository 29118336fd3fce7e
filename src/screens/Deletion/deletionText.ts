import type { IconName } from '../../components/Icon';
import type { DeletionScope } from '../../stores/AccountStore';

export const DELETION_PENDING_MESSAGE =
  "Your deletion isn't confirmed yet, so this phone still has your data. Earthshine will finish as soon as it reaches the server.";

interface DeletionText {
  consequences: { icon: IconName; text: string }[];
  doneTitle: string;
  doneMessage: string;
}

const PHONE_CONSEQUENCE = {
  icon: 'phone-portrait-outline',
  text: 'Everything Earthshine keeps on this phone: your journal and its photos, places and settings.',
} as const;

export const DELETION_TEXT_BY_SCOPE: Record<DeletionScope, DeletionText> = {
  account: {
    consequences: [
      {
        icon: 'person-outline',
        text: 'Your account, email address and passkeys.',
      },
      {
        icon: 'cloud-outline',
        text: 'Your journal, photos, places, alerts and sighting reports on our server.',
      },
      PHONE_CONSEQUENCE,
      {
        icon: 'sync-outline',
        text: 'The copies on your other signed-in phones, when they next connect.',
      },
    ],
    doneTitle: 'Your account is deleted',
    doneMessage:
      'Your data is gone from our server and from this phone. If you saved a passkey, you can remove it from your password manager.',
  },
  guest: {
    consequences: [
      {
        icon: 'cloud-outline',
        text: 'What you follow, your alert settings and past alerts on our server.',
      },
      PHONE_CONSEQUENCE,
    ],
    doneTitle: 'Your data is deleted',
    doneMessage: 'It is gone from our server and from this phone.',
  },
  phone: {
    consequences: [PHONE_CONSEQUENCE],
    doneTitle: 'This phone is cleared',
    doneMessage: 'Everything Earthshine kept on it is deleted.',
  },
};
