import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/feedback/toast';
import { useRejectionListener } from '@/data/sync';

/** Shows a toast whenever the server refuses a change. */
export function RejectionToasts(): null {
  const navigation = useNavigation();
  useRejectionListener(({ label }) =>
    showToast({
      tone: 'negative',
      title: 'A change wasn’t saved',
      detail: label,
      action: { label: 'Review', onPress: () => navigation.navigate('NotSaved') },
    }),
  );
  return null;
}
