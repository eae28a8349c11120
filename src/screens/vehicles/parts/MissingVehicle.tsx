import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';

export function MissingVehicle(): ReactNode {
  const navigation = useNavigation();
  return (
    <PanelScreen title="Vehicle">
      <EmptyState
        icon="car-off"
        title="This vehicle isn’t here"
        message="It may have been deleted."
        action={{
          label: 'See your vehicles',
          onPress: () => navigation.dispatch(StackActions.popTo('Vehicles')),
        }}
      />
    </PanelScreen>
  );
}
