import { useNavigation } from '@react-navigation/native';

import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

/**
 * Returns a function that opens the confirmation screen and returns false if the member's address
 * is known to be unverified. That screen returns to the current one.
 */
export function useVerifiedEmailCheck(): () => boolean {
  const navigation = useNavigation();
  const { data: status } = useGetAccountStatusQuery();
  return () => {
    if (status?.isEmailVerified !== false) return true;
    navigation.navigate('VerifyEmail');
    return false;
  };
}
