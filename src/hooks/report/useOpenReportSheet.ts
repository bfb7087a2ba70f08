import { useNavigation } from '@react-navigation/native';

import { useRequireSignIn } from '@/hooks/useRequireSignIn';

/** Returns an action that opens the report sheet, by way of sign-in for a guest. */
export function useOpenReportSheet(): (params: {
  stationId: string;
  isConfirmation?: boolean;
}) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (params) => requireSignIn(() => navigation.navigate('ReportWait', params));
}
