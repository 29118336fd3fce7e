import { useNavigation } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Opens Sign-in when the server has refused the account's token. */
export function useSignInPrompt(): void {
  const navigation = useNavigation();
  const { session } = useRuntime();
  useEffect(
    () =>
      reaction(
        () => session.signInPrompt,
        (prompt) => {
          if (prompt) {
            navigation.navigate('SignIn', { ...prompt });
            session.setSignInPrompt(null);
          }
        },
        { fireImmediately: true },
      ),
    [navigation, session],
  );
}
